import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getUnixTime } from 'date-fns/getUnixTime';

import { MAX_FEED_BYTES } from '@/constants/limits';
import type { ContentFeed } from '@/domain/content/content-feed';
import { FEED_FILE_NAME } from '@/domain/content/feed-url';

import { ContentError } from './content-error';
import { serializeStarterContent } from './starter-content';
import { validateContent } from './validate-content';

export type FeedPaths = { contentDirectory: string; outputDirectory: string; starterPath: string };

/**
 * Replaces `outputDirectory` and `starterPath`, and returns the feed, whose version is `now` in
 * Unix seconds. On a problem in the sources, throws a `ContentError` before writing anything.
 */
export async function writeFeed(
  { contentDirectory, outputDirectory, starterPath }: FeedPaths,
  now: Date,
): Promise<ContentFeed> {
  const content = await validateContent(contentDirectory, now);
  const feed = { ...content.feed, version: getUnixTime(now) };
  const feedJson = JSON.stringify(feed);
  const byteCount = Buffer.byteLength(feedJson);
  if (byteCount > MAX_FEED_BYTES) {
    const message = `The size, ${byteCount} bytes, would exceed the limit of ${MAX_FEED_BYTES}. Delete or shorten items.`;
    throw new ContentError({ contentDirectory, problems: [{ filePath: FEED_FILE_NAME, message }] });
  }

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  for (const { sourcePath, outputPath } of content.files) {
    cpSync(sourcePath, path.join(outputDirectory, outputPath));
  }
  writeFileSync(path.join(outputDirectory, FEED_FILE_NAME), feedJson);
  writeFileSync(starterPath, serializeStarterContent(feed));
  return feed;
}
