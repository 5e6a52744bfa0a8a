import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { splitLocation } from '@/domain/event-location';
import { useIsTextLarge } from '@/hooks/use-environment';
import { useEventText } from '@/hooks/use-event-text';
import { navigateToRecord } from '@/lib/navigation';

import { DateTile } from './date-tile';

export function EventRow({ event, date }: { event: CalendarEvent; date: Date }): ReactElement {
  const { formatTitle, formatTime, formatDateTime } = useEventText();
  const isTextLarge = useIsTextLarge();
  const title = formatTitle(event);
  const dateTime = formatDateTime(event);
  // Large text hides the date tile.
  const time = isTextLarge ? dateTime : formatTime(event);
  const { venue } = splitLocation(event.location ?? '');

  return (
    <ListRow
      title={title}
      aria-label={[title, dateTime, venue].filter(Boolean).join(', ')}
      leading={<DateTile date={date} />}
      onPress={() => navigateToRecord('/events/[id]', event.id)}
    >
      <Text variant="secondary" numberOfLines={isTextLarge ? undefined : 2}>
        {venue ? `${time} · ${venue}` : time}
      </Text>
    </ListRow>
  );
}
