import { buildFeed, buildTip, FEED_URL } from '@tests/support/build-feed';
import fc from 'fast-check';
import { ZodError } from 'zod';

import { parseContentFeed } from './content-feed';
import { localizeFeed } from './localize-feed';
import { resolveFeedUrls } from './resolve-feed-urls';

const office = { id: 'north', name: 'North', latitude: 45, longitude: -75 };
const template = { id: 'home', stage: 'pre', name: 'Home', items: ['Keys'] };
const link = { label: 'Guide', url: 'https://centre.example/guide' };

function parseFeed(overrides) {
  return parseContentFeed(buildFeed(overrides)).feed;
}

test('ignores unknown fields', () => {
  expect(parseFeed({ tips: [buildTip({ colour: 'red' })] }).tips).toEqual([buildTip()]);
});

test('reads null as absent', () => {
  const nullFields = {
    phone: null,
    postalCode: null,
    hours: null,
    website: null,
    services: null,
    translations: null,
  };

  expect(
    parseFeed({ calendarFeedUrl: null, offices: [{ ...office, ...nullFields }] }).offices,
  ).toEqual([{ ...office, services: [] }]);
});

test('reports an invalid item with its position and field', () => {
  const { skippedItems } = parseContentFeed(buildFeed({ tips: [buildTip({ stage: 'unknown' })] }));

  expect(skippedItems).toEqual([
    { collection: 'tips', index: 0, reason: expect.stringContaining('stage') },
  ]);
});

test('keeps the first of two items with one id', () => {
  expect(parseFeed({ tips: [buildTip(), buildTip({ title: 'Second' })] }).tips).toEqual([
    buildTip(),
  ]);
});

test('drops a link with an unsupported scheme and keeps its tip', () => {
  const links = [{ label: 'Run', url: 'javascript:void(0)' }];

  expect(parseFeed({ tips: [buildTip({ links })] }).tips).toEqual([buildTip()]);
});

test.each([{ ...link, label: ' ' }, { ...link, url: null }, null])(
  'drops only the invalid link %j',
  (invalidLink) => {
    expect(parseFeed({ tips: [buildTip({ links: [invalidLink, link] })] }).tips).toEqual([
      buildTip({ links: [link] }),
    ]);
  },
);

test('drops a blank service and keeps its office', () => {
  expect(parseFeed({ offices: [{ ...office, services: ['', 'Child care'] }] }).offices).toEqual([
    { ...office, services: ['Child care'] },
  ]);
});

test('drops a blank checklist item and keeps its template', () => {
  expect(parseFeed({ templates: [{ ...template, items: ['Keys', ''] }] }).templates).toEqual([
    template,
  ]);
});

test.each([
  [[], template],
  [{ fr: 'Maison' }, template],
  [{ fr: { name: 'a'.repeat(61), items: ['Clés'] } }, { ...template, items: ['Clés'] }],
  [{ fr: { name: 'Maison', items: [] } }, { ...template, name: 'Maison' }],
  [{ fr: { items: [''] } }, template],
])(
  'falls back to the base text for the invalid part of translations %j',
  (translations, expectedTemplate) => {
    const feed = parseFeed({ templates: [{ ...template, translations }] });

    expect(localizeFeed(feed, 'fr').templates).toMatchObject([expectedTemplate]);
  },
);

test('ignores invalid top-level translations', () => {
  expect(parseFeed({ translations: [] }).translations).toBeUndefined();
});

test.each(['2025-01-01T10:00:00Z', '2025-01-01T23:30:00.000-05:00'])(
  'keeps the date of publishedAt %s',
  (publishedAt) => {
    expect(parseFeed({ tips: [buildTip({ publishedAt })] }).tips).toEqual([
      buildTip({ publishedAt: '2025-01-01' }),
    ]);
  },
);

test.each([null, [], 'text', { version: 2 }, buildFeed({ version: '2' })])(
  'refuses %j as a feed',
  (document) => {
    expect(() => parseContentFeed(document)).toThrow(ZodError);
  },
);

test('French falls back to the base text, field by field', () => {
  const feed = parseFeed({
    tips: [buildTip({ translations: { fr: { title: 'Premier', summary: null } } })],
  });

  expect(localizeFeed(feed, 'fr').tips[0]).toMatchObject({
    title: 'Premier',
    summary: 'A summary.',
  });
});

test('a relative URL resolves against the feed', () => {
  const feed = parseFeed({ calendarFeedUrl: './calendar.ics' });

  expect(resolveFeedUrls(feed, FEED_URL).calendarFeedUrl).toBe(
    'https://centre.example/app/calendar.ics',
  );
});

test('no value in one item affects another item', () => {
  const fieldNames = [...Object.keys(buildTip()), 'translations', 'targetRole'];
  fc.assert(
    fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (fieldName, value) => {
      const tips = [buildTip(), buildTip({ id: 'other', [fieldName]: value }), value];

      expect(parseFeed({ tips }).tips[0]).toEqual(buildTip());
    }),
    { seed: 4, numRuns: 500 },
  );
});
