import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import {
  type EventTextContext,
  formatEventDateTime,
  formatEventTime,
} from '@/domain/event-time-text';

import { useToday } from './use-environment';
import { useFormatters } from './use-formatters';

type EventText = {
  /** Never empty. */
  formatTitle: (event: CalendarEvent) => string;
  /** For use beside the date: "10:00 – 11:30 a.m." */
  formatTime: (event: CalendarEvent) => string;
  /** "Tomorrow · 10:00 – 11:30 a.m." */
  formatDateTime: (event: CalendarEvent) => string;
};

export function useEventText(): EventText {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return useMemo(() => {
    const context: EventTextContext = {
      formatDate,
      today,
      labels: {
        allDay: t('events.allDay'),
        today: t('events.today'),
        tomorrow: t('events.tomorrow'),
      },
    };
    return {
      formatTitle: (event) => event.title || t('events.untitled'),
      formatTime: (event) => formatEventTime(event, context),
      formatDateTime: (event) => formatEventDateTime(event, context),
    };
  }, [t, formatDate, today]);
}
