import { buildDates, datesArbitrary, instantPairArbitrary } from '@tests/support/deployment-dates';
import fc from 'fast-check';

import { calculateProgressPercent, readClock } from './countdown';

const dates = buildDates('2025-01-10T00:00', '2025-07-10T00:00');

describe('calculateProgressPercent', () => {
  test.each([
    ['2024-12-01T00:00', 0],
    ['2025-04-01T00:00', 44.7],
    ['2025-07-09T23:59', 99.9],
    ['2025-07-10T00:00', 100],
    ['2026-01-01T00:00', 100],
  ])('at %s is %d', (now, expectedPercent) => {
    expect(calculateProgressPercent(dates, new Date(now))).toBe(expectedPercent);
  });

  test('is null without a start date', () => {
    expect(
      calculateProgressPercent({ ...dates, startAt: null }, new Date('2025-04-01')),
    ).toBeNull();
  });

  test('never decreases as time passes', () => {
    fc.assert(
      fc.property(datesArbitrary, instantPairArbitrary, (randomDates, [earlier, later]) => {
        expect(calculateProgressPercent(randomDates, later)).toBeGreaterThanOrEqual(
          calculateProgressPercent(randomDates, earlier),
        );
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  test('reaches 100 exactly from the return', () => {
    fc.assert(
      fc.property(datesArbitrary, instantPairArbitrary, (randomDates, [now]) => {
        expect(calculateProgressPercent(randomDates, now) === 100).toBe(
          now >= randomDates.returnAt,
        );
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});

describe('readClock', () => {
  test.each([
    ['days', '2025-07-08T15:00', { direction: 'untilReturn', days: 2 }],
    ['weeksDays', '2025-07-02T15:00', { weeks: 1, days: 1 }],
    ['dhm', '2025-07-08T15:29:45', { days: 1, hours: 8, minutes: 30, seconds: 15 }],
    ['days', '2025-01-05T12:00', { direction: 'untilReturn', days: 186 }],
    ['sinceStart', '2025-01-05T12:00', { kind: 'untilStart', days: 5 }],
    ['days', '2025-07-13T12:00', { direction: 'sinceReturn', days: 3 }],
    ['dhm', '2025-07-13T12:00', { days: 3, hours: 12 }],
    ['percent', '2025-07-13T12:00', { percent: 100 }],
    ['sinceStart', '2025-07-13T12:00', { direction: 'sinceStart', days: 184 }],
  ])('in %s mode at %s reads %j', (mode, now, expectedReading) => {
    expect(readClock(dates, mode, new Date(now))).toMatchObject(expectedReading);
  });

  test('reads "today" on the day of return', () => {
    expect(
      readClock(buildDates(null, '2025-07-10T18:00'), 'days', new Date('2025-07-10T06:00')),
    ).toEqual({ kind: 'today' });
  });

  test.each([
    ['days', { days: 1 }],
    ['dhm', { days: 0, hours: 23 }],
  ])('across the start of daylight saving time, %s mode reads %j', (mode, expectedReading) => {
    expect(
      readClock(buildDates(null, '2025-03-09T12:00'), mode, new Date('2025-03-08T12:00')),
    ).toMatchObject(expectedReading);
  });
});
