import type { ContentFeed } from '@/domain/content/content-feed';
import { relativeUrlSchema } from '@/domain/content/field-schemas';

/** Omits relative URLs: the bundled content has no feed URL to resolve them against. */
export function createStarterContent(feed: ContentFeed): ContentFeed {
  return {
    ...feed,
    version: 0,
    calendarFeedUrl: isRelativeUrl(feed.calendarFeedUrl) ? undefined : feed.calendarFeedUrl,
    resources: feed.resources.filter((resource) => !isRelativeUrl(resource.url)),
  };
}

function isRelativeUrl(url: string | undefined): boolean {
  return relativeUrlSchema.safeParse(url).success;
}
