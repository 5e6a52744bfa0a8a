import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { splitLocation } from '@/domain/event-location';
import { getEventInterval } from '@/domain/event-schedule';
import { parseLocalDate } from '@/domain/local-date';
import { capitalizeText } from '@/domain/text-normalization';
import { useEventText } from '@/hooks/use-event-text';
import { useFormatters } from '@/hooks/use-formatters';

/** The date, time and location of `event`. */
export function EventSummary({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatTime } = useEventText();
  const { start, end, firstDate, lastDate } = getEventInterval(event);
  const isMultiDay = firstDate !== lastDate;
  const { venue, address } = splitLocation(event.location ?? '');

  function renderBoundary(boundary: 'from' | 'until', date: Date): ReactElement {
    return (
      <ListRow
        title={t(`events.detail.${boundary}`, { date: formatDate(date, 'weekdayFullDate') })}
        subtitle={event.allDay ? t('events.allDay') : formatDate(date, 'time')}
        leading={<IconTile icon={boundary === 'from' ? CalendarClock : CalendarCheck} />}
      />
    );
  }

  return (
    <RowGroup>
      {isMultiDay ? (
        renderBoundary('from', start)
      ) : (
        <ListRow
          title={capitalizeText(formatDate(start, 'weekdayFullDate'))}
          subtitle={formatTime(event)}
          leading={<IconTile icon={CalendarClock} />}
        />
      )}
      {isMultiDay && renderBoundary('until', event.allDay ? parseLocalDate(lastDate) : end)}
      {venue ? (
        <ListRow title={venue} subtitle={address} leading={<IconTile icon={MapPin} />} />
      ) : null}
    </RowGroup>
  );
}
