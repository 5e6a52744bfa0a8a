import { FORMATTERS } from './formatters';

test.each([
  ['en', '2031-01-01T12:00', 'January 1, 2031'],
  ['fr', '2031-01-01T12:00', '1er janvier 2031'],
  ['fr', '2031-01-21T12:00', '21 janvier 2031'],
])('in %s, %s reads "%s"', (language, instant, expectedText) => {
  expect(FORMATTERS[language].formatDate(new Date(instant), 'fullDate')).toBe(expectedText);
});

test('a French time has no breaking space', () => {
  expect(FORMATTERS.fr.formatDate(new Date('2031-01-01T11:00'), 'time')).toBe('11\u00A0h\u00A000');
});
