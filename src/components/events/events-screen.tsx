import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListBody } from '@/components/layout/list-body';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { RowGroupItem } from '@/components/ui/row-group';
import { SectionHeading } from '@/components/ui/section';
import { buildEventList, type EventListItem } from '@/domain/event-list';
import { capitalizeText } from '@/domain/text-normalization';
import { useAppStore } from '@/hooks/use-application';
import { useClockTick } from '@/hooks/use-clock-tick';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useUpcomingEvents } from '@/hooks/use-upcoming-events';

import { EventRow } from './event-row';
import { EventsEmptyState } from './events-empty-state';
import { SavedEventsBanner } from './saved-events-banner';
import { SubscribeButton } from './subscribe-button';
import { useCalendarRefresh } from './use-calendar-refresh';

function EventListEntry({ item }: { item: EventListItem }): ReactElement {
  const { formatDate } = useFormatters();

  if (item.kind === 'month') {
    const month = formatDate(item.date, item.isCurrentYear ? 'month' : 'monthYear');
    return <SectionHeading title={capitalizeText(month)} />;
  }
  return (
    <View className={item.isLast ? 'pb-3' : undefined}>
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow event={item.event} date={item.date} />
      </RowGroupItem>
    </View>
  );
}

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const events = useUpcomingEvents();
  const today = useToday();
  const items = useMemo(() => buildEventList(events, today), [events, today]);
  const calendarFeedUrl = useAppStore('content', (state) => state.content.calendarFeedUrl);
  const refreshControl = useRefreshControl(useCalendarRefresh());
  useClockTick(millisecondsInMinute);

  return (
    <Screen
      header={<StackHeader title={t('events.title')} />}
      footer={calendarFeedUrl && <SubscribeButton calendarFeedUrl={calendarFeedUrl} />}
    >
      <ListBody
        testID="event-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <EventListEntry item={item} />}
        ListHeaderComponent={SavedEventsBanner}
        ListEmptyComponent={EventsEmptyState}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
