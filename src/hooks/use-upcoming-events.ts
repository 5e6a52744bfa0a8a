import { useMemo } from 'react';

import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { findNextEndMs, getEventEndMs } from '@/domain/event-schedule';

import { useAppStore } from './use-application';

/** The events that have not ended, by start. A clock tick re-renders only when one of them ends. */
export function useUpcomingEvents(): CalendarEvent[] {
  const events = useAppStore('events', (state) => state.events);
  const endTimesMs = useMemo(() => events.map(getEventEndMs), [events]);
  const nextEndMs = useAppStore('environment', ({ now }) =>
    findNextEndMs(endTimesMs, now.getTime()),
  );
  return useMemo(
    () => events.filter((event) => getEventEndMs(event) >= nextEndMs),
    [events, nextEndMs],
  );
}
