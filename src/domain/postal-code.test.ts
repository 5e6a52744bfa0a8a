import { isPostalPrefix, normalizePostalCode } from './postal-code';

test.each([
  ' k7l 1a1 ',
  'K7L-1A1',
  'k7l\u00a01a1',
  'K7L–1A1',
  'K7L\u200b1A1',
  'K7L\u22121A1',
  '\u202aK7L 1A1\u202c',
  'K7L 1A1,',
  'K7L 1A1.',
])('normalizes "%s"', (text) => {
  expect(normalizePostalCode(text)).toBe('K7L1A1');
});

test.each(['', 'K', 'K7', 'K7L', 'K7L1', 'K7L1A', 'K7L1A1'])('accepts the prefix "%s"', (text) => {
  expect(isPostalPrefix(text)).toBe(true);
});

test.each(['12', 'KK', 'K77', 'K7L1A1B', 'É1', '😀', '<B>', "K'", '.*'])('rejects "%s"', (text) => {
  expect(isPostalPrefix(text)).toBe(false);
});
