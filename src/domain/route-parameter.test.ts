import fc from 'fast-check';

import { decodeRouteParameter, encodeRouteParameter } from './route-parameter';

const valueArbitrary = fc.string({ unit: 'binary', minLength: 1 });

test('encodes any value to unreserved characters', () => {
  fc.assert(
    fc.property(valueArbitrary, (value) => {
      expect(encodeRouteParameter(value)).toMatch(/^[\w~-]+$/);
    }),
    { seed: 1 },
  );
});

test('decodes any encoded value', () => {
  fc.assert(
    fc.property(valueArbitrary, (value) => {
      expect(decodeRouteParameter(encodeRouteParameter(value))).toBe(value);
    }),
    { seed: 1, examples: [['~0041'], ['a%20b'], ['\uD83C']] },
  );
});
