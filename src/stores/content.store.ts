import { createStore, type StoreApi } from 'zustand';

import { type ContentFeed, EMPTY_FEED } from '@/domain/content/content-feed';
import { localizeFeed } from '@/domain/content/localize-feed';
import { isStale } from '@/domain/staleness';
import { logError } from '@/lib/logger';
import { fetchContentFeed } from '@/services/content/content-feed.service';
import { getStarterFeed } from '@/services/content/starter-content';
import { createContentRepository } from '@/services/db/repositories/content.repository';

import type { ProfileState } from './profile.store';
import type { StoreDependencies } from './store-dependencies';

type RefreshResult = 'updated' | 'unchanged' | 'failed' | 'noFeed';

export type ContentState = {
  /** The stored feed, or else the bundled one, in the current language. */
  content: ContentFeed;
  /** The time of the last successful check. */
  fetchedAt: Date | null;
  hasRefreshFailed: boolean;
  loadContent: () => Promise<void>;
  /** Never rejects. Concurrent calls share one request. */
  refreshContent: () => Promise<RefreshResult>;
  refreshStaleContent: () => Promise<void>;
};

type Dependencies = StoreDependencies & { profile: StoreApi<ProfileState> };

export function createContentStore({
  adapters: { system, httpClient, feedUrl },
  database,
  profile,
}: Dependencies): StoreApi<ContentState> {
  const repository = createContentRepository(database);
  let storedFeed: ContentFeed | null = null;
  let pendingRefresh: Promise<RefreshResult> | null = null;

  function localizeContent(): ContentFeed {
    return localizeFeed(storedFeed ?? getStarterFeed(), profile.getState().language);
  }

  async function checkForUpdate(url: string): Promise<RefreshResult> {
    try {
      const fetchedAt = system.getNow();
      const feed = await fetchContentFeed(httpClient, url, fetchedAt);
      if (storedFeed && feed.version <= storedFeed.version) {
        await repository.setFetchedAt(fetchedAt);
        store.setState({ fetchedAt, hasRefreshFailed: false });
        return 'unchanged';
      }
      await repository.saveFeed({ feed, fetchedAt });
      storedFeed = feed;
      store.setState({ content: localizeContent(), fetchedAt, hasRefreshFailed: false });
      return 'updated';
    } catch (error) {
      logError('Content refresh failed', error);
      store.setState({ hasRefreshFailed: true });
      return 'failed';
    } finally {
      pendingRefresh = null;
    }
  }

  const store = createStore<ContentState>()((set, get) => ({
    content: EMPTY_FEED,
    fetchedAt: null,
    hasRefreshFailed: false,
    async loadContent() {
      const stored = await repository.getStoredFeed();
      storedFeed = stored?.feed ?? null;
      set({ content: localizeContent(), fetchedAt: stored?.fetchedAt ?? null });
    },
    async refreshContent() {
      if (!feedUrl) return 'noFeed';
      pendingRefresh ??= checkForUpdate(feedUrl);
      return pendingRefresh;
    },
    async refreshStaleContent() {
      const { fetchedAt, hasRefreshFailed, refreshContent } = get();
      if (hasRefreshFailed || isStale(fetchedAt, system.getNow())) await refreshContent();
    },
  }));

  profile.subscribe((state, previousState) => {
    if (state.language !== previousState.language) store.setState({ content: localizeContent() });
  });

  return store;
}
