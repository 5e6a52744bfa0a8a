import type { Language } from '../preferences';
import type { ContentFeed } from './content-feed';

type Translatable = { translations?: { fr?: object } };

function applyFrench<Item extends Translatable>(item: Item): Item {
  const entries = Object.entries(item.translations?.fr ?? {});
  return { ...item, ...Object.fromEntries(entries.filter(([, value]) => value !== undefined)) };
}

/** Returns `feed` in `language`. A field without a translation keeps its base text. */
export function localizeFeed(feed: ContentFeed, language: Language): ContentFeed {
  if (language === 'en') return feed;
  return {
    ...applyFrench(feed),
    tips: feed.tips.map(applyFrench),
    templates: feed.templates.map(applyFrench),
    resources: feed.resources.map(applyFrench),
    offices: feed.offices.map(applyFrench),
    parcelSections: feed.parcelSections.map(applyFrench),
    helpLines: feed.helpLines.map(applyFrench),
    mailingDeadlines: feed.mailingDeadlines.map(applyFrench),
  };
}
