import starterDocument from '@assets/starter-content.json';
import { buildFeed } from '@tests/support/build-feed';
import fc from 'fast-check';

import { parseContentFeed } from '@/domain/content/content-feed';
import { localizeFeed } from '@/domain/content/localize-feed';
import { parseTextSpans } from '@/domain/content/text-spans';

const RUN_OPTIONS = { seed: 20250111, numRuns: 500 };
const COLLECTIONS = ['tips', 'templates', 'resources', 'offices', 'parcelSections', 'helpLines'];

function parseInFrench(document: unknown) {
  return localizeFeed(parseContentFeed(document).feed, 'fr');
}

/** Two bundled items of `collection`, the first with an arbitrary value in one field. */
function buildCorruptedFeedArbitrary(collection: string) {
  const [item, intactItem] = starterDocument[collection];
  return fc
    .tuple(fc.constantFrom(...Object.keys(item)), fc.jsonValue())
    .map(([fieldName, value]) =>
      buildFeed({ [collection]: [{ ...item, [fieldName]: value }, intactItem] }),
    );
}

test.each(COLLECTIONS)('no value in a field of %s affects the next item', (collection) => {
  const expectedItem = parseInFrench(starterDocument)[collection][1];
  fc.assert(
    fc.property(buildCorruptedFeedArbitrary(collection), (document) => {
      expect(parseInFrench(document)[collection]).toContainEqual(expectedItem);
    }),
    RUN_OPTIONS,
  );
});

test('splitting a body into spans drops no character', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom('https://centre.example/', '613-555-0100', 'call 988', 'text GO to 686868'),
    fc.constantFrom(' ', '\u00a0', '(', ')', '.', '"'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary), (fragments) => {
      const body = fragments.join('');
      const sourceTexts = parseTextSpans(body).map((span) => span.url ?? span.text);

      expect(sourceTexts.join('')).toBe(body);
    }),
    RUN_OPTIONS,
  );
});
