import { parseWeightKg } from './parcel-weight';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  ['2.5 kg', 2.5],
  [' 2,5\u00a0KG ', 2.5],
  ['2kgs.', 2],
  ['2 kilos', 2],
  ['1 kilogram', 1],
  ['3 kilogrammes', 3],
  ['.5', 0.5],
  [',5', 0.5],
  ['2.', 2],
  ['1,250', 1.25],
  ['0.1', 0.1],
  ['30', 30],
])('parses "%s" as %d kg', (text, expectedWeightKg) => {
  expect(parseWeightKg(text)).toBe(expectedWeightKg);
});

test.each(['0', '0.09', '30.01', '-2'])('returns null for the out-of-range weight "%s"', (text) => {
  expect(parseWeightKg(text)).toBeNull();
});

test.each([
  '',
  ' ',
  'kg',
  '.',
  'two',
  '5 lb',
  '25 g',
  '1,2,3',
  '2 5',
  '2-3',
  '1e1',
  '0x10',
  'Infinity',
])('returns null for the invalid text "%s"', (text) => {
  expect(parseWeightKg(text)).toBeNull();
});
