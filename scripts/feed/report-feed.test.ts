import { MAX_FEED_BYTES } from '@/constants/limits';

import { reportFeed } from './report-feed';

const TIP = {
  id: 'plan',
  stage: 'pre',
  title: 'Plan',
  summary: 'Start early.',
  body: 'Make a list.',
  order: 1,
  publishedAt: '2027-01-10',
};
const OFFICE = { id: 'kingston', name: 'Kingston', latitude: 44.2, longitude: -76.5 };
const TEMPLATE = { id: 'home', stage: 'pre', name: 'Home', items: ['Keys'] };
const FTP_LINKS = [{ label: 'Guide', url: 'ftp://example.org' }];

function encodeFeed(fields) {
  const feed = { version: 1, contactAddress: 'centre@example.org', tips: [TIP], ...fields };
  return Buffer.from(JSON.stringify(feed));
}

test('counts the items of a valid feed', () => {
  expect(reportFeed(encodeFeed({}))).toEqual({
    isValid: true,
    lines: expect.arrayContaining(['  tips: 1', '  offices: 0']),
  });
});

test('reports a calendar URL without HTTPS', () => {
  expect(reportFeed(encodeFeed({ calendarFeedUrl: 'http://example.org/a.ics' }))).toEqual({
    isValid: false,
    lines: expect.arrayContaining([
      '  calendarFeedUrl: unsupported URL "http://example.org/a.ics"',
    ]),
  });
});

test('accepts null for an optional URL', () => {
  const bytes = encodeFeed({ calendarFeedUrl: null, offices: [{ ...OFFICE, website: null }] });

  expect(reportFeed(bytes).isValid).toBe(true);
});

test.each([
  { publishedAt: '2025-01-01T10:00:00Z' },
  { colour: 'red' },
  { translations: { fr: { title: '', links: [] } } },
])('reports no omission for a tip with %j', (fields) => {
  expect(reportFeed(encodeFeed({ tips: [{ ...TIP, ...fields }] })).isValid).toBe(true);
});

test.each([
  ['an invalid item', encodeFeed({ tips: [{ ...TIP, stage: 'x' }] }), 'tips[0] (plan): stage:'],
  ['a null item', encodeFeed({ tips: [null] }), 'tips[0]:'],
  ['a repeated id', encodeFeed({ tips: [TIP, TIP] }), 'tips[1] (plan): id:'],
  ['a dropped link', encodeFeed({ tips: [{ ...TIP, links: FTP_LINKS }] }), 'tips[0].links[0].url'],
  [
    'a dropped French link',
    encodeFeed({ tips: [{ ...TIP, translations: { fr: { links: FTP_LINKS } } }] }),
    'tips[0].translations.fr.links[0].url',
  ],
  [
    'a dropped website',
    encodeFeed({ offices: [{ ...OFFICE, website: 'a.ca' }] }),
    'offices[0].website',
  ],
  [
    'a blank link label',
    encodeFeed({ tips: [{ ...TIP, links: [{ label: '', url: 'https://example.org' }] }] }),
    'tips[0].links[0].label',
  ],
  [
    'a null link URL',
    encodeFeed({ tips: [{ ...TIP, links: [{ label: 'Guide', url: null }] }] }),
    'tips[0].links[0].url',
  ],
  ['a blank service', encodeFeed({ offices: [{ ...OFFICE, services: [''] }] }), 'services[0]'],
  [
    'a blank checklist item',
    encodeFeed({ templates: [{ ...TEMPLATE, items: ['Keys', ''] }] }),
    'templates[0].items[1]',
  ],
  [
    'invalid translations after a skipped item',
    encodeFeed({ tips: [null, { ...TIP, translations: [] }] }),
    'tips[1].translations: invalid value []',
  ],
  [
    'a French name above the limit',
    encodeFeed({ templates: [{ ...TEMPLATE, translations: { fr: { name: 'a'.repeat(61) } } }] }),
    'templates[0].translations.fr.name',
  ],
  [
    'empty French items',
    encodeFeed({ templates: [{ ...TEMPLATE, translations: { fr: { items: [] } } }] }),
    'templates[0].translations.fr.items',
  ],
  ['a dropped calendar URL', encodeFeed({ calendarFeedUrl: 'a.ics' }), 'unsupported URL "a.ics"'],
  ['a version that is not a number', encodeFeed({ version: '2' }), 'at version'],
  ['an HTML page', Buffer.from('<html>'), 'Invalid JSON'],
  ['a file above MAX_FEED_BYTES', Buffer.alloc(MAX_FEED_BYTES + 1), 'exceeds the limit'],
])('reports %s', (_name, bytes, expectedText) => {
  expect(reportFeed(bytes)).toEqual({
    isValid: false,
    lines: expect.arrayContaining([expect.stringContaining(expectedText)]),
  });
});
