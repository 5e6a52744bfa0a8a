import { createStore, type StoreApi } from 'zustand';

import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { isStale } from '@/domain/staleness';
import { logError } from '@/lib/logger';
import { createCalendarRepository } from '@/services/db/repositories/calendar.repository';
import { fetchCalendarEvents } from '@/services/events/calendar-feed.service';

import type { ContentState } from './content.store';
import type { StoreDependencies } from './store-dependencies';

export type EventsState = {
  /** Sorted by start. Includes the occurrences that have ended since `fetchedAt`. */
  events: CalendarEvent[];
  /** The `calendarFeedUrl` that `events` came from. */
  sourceUrl: string | null;
  fetchedAt: Date | null;
  hasRefreshFailed: boolean;
  loadEvents: () => Promise<void>;
  /** Never rejects. Concurrent calls for one URL share one request. */
  refreshEvents: () => Promise<void>;
  refreshStaleEvents: () => Promise<void>;
};

type Dependencies = StoreDependencies & { content: StoreApi<ContentState> };

const NO_CALENDAR = { events: [], sourceUrl: null, fetchedAt: null };

export function createEventsStore({
  adapters,
  database,
  content,
}: Dependencies): StoreApi<EventsState> {
  const repository = createCalendarRepository(database);
  const pendingRefreshes = new Map<string | null, Promise<void>>();
  let isLoaded = false;

  function getCalendarUrl(): string | null {
    return content.getState().content.calendarFeedUrl ?? null;
  }

  async function downloadCalendar(sourceUrl: string): Promise<void> {
    const fetchedAt = adapters.system.getNow();
    const events = await fetchCalendarEvents(adapters, sourceUrl, fetchedAt);
    // The URL can change during the request, and the newer one's response can arrive first.
    if (sourceUrl !== getCalendarUrl()) return;
    await repository.saveCalendar({ events, sourceUrl, fetchedAt });
    store.setState({ events, sourceUrl, fetchedAt, hasRefreshFailed: false });
  }

  async function clearCalendar(): Promise<void> {
    if (store.getState().sourceUrl) await repository.deleteCalendar();
    store.setState({ ...NO_CALENDAR, hasRefreshFailed: false });
  }

  async function syncCalendar(url: string | null): Promise<void> {
    try {
      await (url ? downloadCalendar(url) : clearCalendar());
    } catch (error) {
      logError('Calendar refresh failed', error);
      if (url === getCalendarUrl()) store.setState({ hasRefreshFailed: true });
    } finally {
      pendingRefreshes.delete(url);
    }
  }

  const store = createStore<EventsState>()((set, get) => ({
    ...NO_CALENDAR,
    hasRefreshFailed: false,
    async loadEvents() {
      set((await repository.getCalendar()) ?? NO_CALENDAR);
      isLoaded = true;
    },
    refreshEvents() {
      const url = getCalendarUrl();
      const refresh = pendingRefreshes.get(url) ?? syncCalendar(url);
      pendingRefreshes.set(url, refresh);
      return refresh;
    },
    async refreshStaleEvents() {
      const { sourceUrl, fetchedAt, hasRefreshFailed, refreshEvents } = get();
      const hasUrlChanged = sourceUrl !== getCalendarUrl();
      if (hasUrlChanged || hasRefreshFailed || isStale(fetchedAt, adapters.system.getNow())) {
        await refreshEvents();
      }
    },
  }));

  content.subscribe((state, previousState) => {
    // Startup loads the stored content before the events, and must make no request.
    if (isLoaded && state.content.calendarFeedUrl !== previousState.content.calendarFeedUrl) {
      void store.getState().refreshEvents();
    }
  });

  return store;
}
