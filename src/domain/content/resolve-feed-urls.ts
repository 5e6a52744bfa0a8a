import type { ContentFeed } from './content-feed';
import type { Resource } from './item-schemas';

/** Resolves the resource and calendar URLs of `feed` against `feedUrl`. */
export function resolveFeedUrls(feed: ContentFeed, feedUrl: string): ContentFeed {
  const resolveUrl = (url: string): string => new URL(url, feedUrl).href;

  function resolveResource(resource: Resource): Resource {
    const french = resource.translations?.fr;
    return {
      ...resource,
      url: resolveUrl(resource.url),
      translations: french && { fr: { ...french, url: french.url && resolveUrl(french.url) } },
    };
  }

  return {
    ...feed,
    calendarFeedUrl: feed.calendarFeedUrl && resolveUrl(feed.calendarFeedUrl),
    resources: feed.resources.map(resolveResource),
  };
}
