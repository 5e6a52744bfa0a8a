import { existsSync, readFileSync } from 'node:fs';

import type { ContentFeed } from '@/domain/content/content-feed';
import { relativeUrlSchema } from '@/domain/content/field-schemas';

/** Omits relative URLs: the bundled content has no feed URL to resolve them against. */
export function serializeStarterContent(feed: ContentFeed): string {
  const starterContent: ContentFeed = {
    ...feed,
    version: 0,
    calendarFeedUrl: isRelativeUrl(feed.calendarFeedUrl) ? undefined : feed.calendarFeedUrl,
    resources: feed.resources.filter((resource) => !isRelativeUrl(resource.url)),
  };
  return `${JSON.stringify(starterContent, null, 2)}\n`;
}

export function isStarterContentCurrent(starterPath: string, feed: ContentFeed): boolean {
  if (!existsSync(starterPath)) return false;
  // Git on Windows checks the file out with CRLF.
  const starterText = readFileSync(starterPath, 'utf8').replaceAll('\r\n', '\n');
  return starterText === serializeStarterContent(feed);
}

function isRelativeUrl(url: string | undefined): boolean {
  return relativeUrlSchema.safeParse(url).success;
}
