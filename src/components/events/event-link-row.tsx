import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { useEventText } from '@/hooks/use-event-text';
import { navigateToRecord } from '@/lib/navigation';

/** An event outside the Events list, where no month heading gives its date. */
export function EventLinkRow({ event }: { event: CalendarEvent }): ReactElement {
  const { formatTitle, formatDateTime } = useEventText();
  return (
    <ListRow
      title={formatTitle(event)}
      subtitle={formatDateTime(event)}
      leading={<IconTile icon={CalendarDays} />}
      onPress={() => navigateToRecord('/events/[id]', event.id)}
    />
  );
}
