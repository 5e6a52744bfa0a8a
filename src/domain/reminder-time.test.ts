import { getFirstOccurrence, listDailyOccurrences, toReminderTime } from './reminder-time';

test('formats a time with leading zeros', () => {
  expect(toReminderTime(new Date('2025-04-01T07:05'))).toBe('07:05');
});

test.each([
  ['2025-04-01T12:00', '2025-04-01T19:00'],
  ['2025-04-01T19:00', '2025-04-01T19:00'],
  ['2025-04-01T19:01', '2025-04-02T19:00'],
])('the first 19:00 from %s is %s', (startsAt, expectedOccurrence) => {
  expect(getFirstOccurrence('19:00', new Date(startsAt))).toEqual(new Date(expectedOccurrence));
});

test('daily occurrences exclude a time that has passed', () => {
  expect(
    listDailyOccurrences('19:00', new Date('2025-04-01T20:00'), new Date('2025-04-04T12:00'))[0],
  ).toEqual(new Date('2025-04-02T19:00'));
});

test('daily occurrences stop at endsAt', () => {
  expect(
    listDailyOccurrences('19:00', new Date('2025-04-01T12:00'), new Date('2025-04-03T12:00')),
  ).toEqual([new Date('2025-04-01T19:00'), new Date('2025-04-02T19:00')]);
});

test('daily occurrences keep their local time across daylight saving time', () => {
  expect(
    listDailyOccurrences('19:00', new Date('2025-03-08T12:00'), new Date('2025-03-10T12:00')),
  ).toEqual([new Date('2025-03-08T19:00-05:00'), new Date('2025-03-09T19:00-04:00')]);
});

test('daily occurrences cover at most 30 days', () => {
  expect(
    listDailyOccurrences('19:00', new Date('2025-01-01T12:00'), new Date('2026-01-01T12:00')),
  ).toHaveLength(30);
});
