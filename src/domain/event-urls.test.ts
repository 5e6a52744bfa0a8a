import { assert, property, string } from 'fast-check';

import { buildEventPath, decodeEventId, toSubscriptionUrl } from './event-urls';

const eventIds = string({ unit: 'binary', minLength: 1 });

test.each(['https', 'http', 'webcal'])('subscribes to an %s address through webcal', (scheme) => {
  expect(toSubscriptionUrl(`${scheme}://centre.example/a%40b.ics?key=1`)).toBe(
    'webcal://centre.example/a%40b.ics?key=1',
  );
});

test('builds a path of unreserved characters from any id', () => {
  assert(
    property(eventIds, (eventId) => {
      expect(buildEventPath(eventId)).toMatch(/^\/events\/[\w~-]+$/);
    }),
    { seed: 1 },
  );
});

test('recovers any id from its path', () => {
  assert(
    property(eventIds, (eventId) => {
      expect(decodeEventId(buildEventPath(eventId).replace('/events/', ''))).toBe(eventId);
    }),
    { seed: 1, examples: [['~0041'], ['a%20b'], ['\uD83C']] },
  );
});
