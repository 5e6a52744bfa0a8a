import starterDocument from '@assets/starter-content.json';

import { type ContentFeed, parseContentFeed } from '@/domain/content/content-feed';

let starterFeed: ContentFeed | undefined;

/** Parses the bundled content on first use; a launch with a stored feed does not need it. */
export function getStarterFeed(): ContentFeed {
  starterFeed ??= parseContentFeed(starterDocument).feed;
  return starterFeed;
}
