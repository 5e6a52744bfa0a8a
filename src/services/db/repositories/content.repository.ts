import type { ContentFeed } from '@/domain/content/content-feed';

import type { Database } from '../database';

type StoredFeed = { feed: ContentFeed; fetchedAt: Date };

export type ContentRepository = {
  getStoredFeed: () => Promise<StoredFeed | null>;
  saveFeed: (storedFeed: StoredFeed) => Promise<void>;
  setFetchedAt: (fetchedAt: Date) => Promise<void>;
};

export function createContentRepository(database: Database): ContentRepository {
  return {
    async getStoredFeed() {
      const [row] = await database.getRows<{ fetched_at: string; document: string }>(
        'SELECT * FROM content_feed',
      );
      if (!row) return null;
      // The document was validated before it was stored. A change to its shape needs a migration.
      const feed: ContentFeed = JSON.parse(row.document);
      return { feed, fetchedAt: new Date(row.fetched_at) };
    },
    saveFeed: ({ feed, fetchedAt }) =>
      database.runStatement(
        'REPLACE INTO content_feed (singleton, fetched_at, document) VALUES (1, ?, ?)',
        [fetchedAt.toISOString(), JSON.stringify(feed)],
      ),
    setFetchedAt: (fetchedAt) =>
      database.runStatement('UPDATE content_feed SET fetched_at = ?', [fetchedAt.toISOString()]),
  };
}
