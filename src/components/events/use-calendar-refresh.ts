import { useAppStore } from '@/hooks/use-application';

/** Returns the manual refresh. It also checks the content feed, which names the calendar's URL. */
export function useCalendarRefresh(): () => Promise<unknown> {
  const refreshContent = useAppStore('content', (state) => state.refreshContent);
  const refreshEvents = useAppStore('events', (state) => state.refreshEvents);
  return () => Promise.all([refreshContent(), refreshEvents()]);
}
