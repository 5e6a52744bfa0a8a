import { MAX_FEED_BYTES } from '@/constants/limits';
import { type ContentFeed, parseContentFeed } from '@/domain/content/content-feed';
import { resolveFeedUrls } from '@/domain/content/resolve-feed-urls';
import { logError } from '@/lib/logger';
import type { HttpClient } from '@/types/http';

/** Rejects when the request fails or its body is not a feed. */
export async function fetchContentFeed(
  httpClient: HttpClient,
  feedUrl: string,
  now: Date,
): Promise<ContentFeed> {
  // The changing query bypasses the HTTP caches of the phone and of the host.
  const body = await httpClient.getText(`${feedUrl}?t=${now.getTime()}`, MAX_FEED_BYTES);
  const { feed, skippedItems } = parseContentFeed(JSON.parse(body));
  for (const { collection, index, reason } of skippedItems) {
    logError(`Skipped feed item ${collection}[${index}]`, reason);
  }
  return resolveFeedUrls(feed, feedUrl);
}
