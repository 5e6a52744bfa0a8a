import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';

/** `offline` and `failed` apply only while no calendar is stored. */
type CalendarStatus = 'ready' | 'noCalendar' | 'offline' | 'failed' | 'loading';

export function useCalendarStatus(): CalendarStatus {
  const { feedUrl } = useAdapters();
  const isOffline = useIsOffline();
  const contentState = useAppStore('content', (state) => state);
  const eventsState = useAppStore('events', (state) => state);
  const { calendarFeedUrl } = contentState.content;
  // Until the content feed has arrived once, the calendar's URL is unknown, not absent.
  const isAwaitingContent = feedUrl !== null && contentState.fetchedAt === null;

  if (eventsState.fetchedAt) return 'ready';
  if (!calendarFeedUrl && !isAwaitingContent) return 'noCalendar';
  if (isOffline) return 'offline';
  const { hasRefreshFailed } = calendarFeedUrl ? eventsState : contentState;
  return hasRefreshFailed ? 'failed' : 'loading';
}
