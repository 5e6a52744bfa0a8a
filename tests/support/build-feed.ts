export const FEED_URL = 'https://centre.example/app/content.json';

export function buildTip(overrides = {}) {
  return {
    id: 'tip-1',
    stage: 'mid',
    title: 'First tip',
    summary: 'A summary.',
    body: 'A body.',
    links: [],
    order: 1,
    publishedAt: '2025-01-01',
    ...overrides,
  };
}

/** Returns a content.json document with exactly the required collections, all empty. */
export function buildFeed(overrides = {}) {
  return {
    version: 1,
    contactAddress: 'hello@centre.example',
    tips: [],
    templates: [],
    resources: [],
    offices: [],
    parcelSections: [],
    ...overrides,
  };
}
