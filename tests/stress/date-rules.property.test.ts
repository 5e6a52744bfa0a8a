import { datesArbitrary, instantPairArbitrary } from '@tests/support/deployment-dates';
import fc from 'fast-check';

import { readClock } from '@/domain/countdown';
import { deploymentFormSchema } from '@/domain/deployment-form';
import { calculateStage } from '@/domain/deployment-stage';
import { countDaysBetween, toLocalDate } from '@/domain/local-date';
import { findNextMilestone } from '@/domain/milestones';
import { listStageChanges } from '@/domain/reminder-stage-changes';

const RUN_OPTIONS = { seed: 20250110, numRuns: 1000 };
const FORM_VALUES = { title: 'Title', role: 'family', clockMode: 'days', photoUri: null };

/** Adds local calendar days without date-fns, which the rules under test use. */
function addLocalDays(date: Date, dayCount: number) {
  const result = new Date(date);
  result.setDate(result.getDate() + dayCount);
  return result;
}

function getErrorKey(startAt: Date, returnAt: Date) {
  const { error } = deploymentFormSchema.safeParse({ ...FORM_VALUES, startAt, returnAt });
  return error?.issues[0].message;
}

// Three years are 1095 or 1096 days.
test.each([
  [-2000, 0, 'clock.errors.returnBeforeStart'],
  [1, 1094, undefined],
  [1097, 3000, 'clock.errors.returnTooLate'],
])('a return %d to %d days after the start has the error %s', (min, max, expectedErrorKey) => {
  fc.assert(
    fc.property(datesArbitrary, fc.integer({ min, max }), ({ startAt }, dayCount) => {
      expect(getErrorKey(startAt, addLocalDays(startAt, dayCount))).toBe(expectedErrorKey);
    }),
    RUN_OPTIONS,
  );
});

test('day counts are exact across changes of daylight saving time', () => {
  fc.assert(
    fc.property(instantPairArbitrary, fc.integer({ min: 1, max: 1095 }), ([now], days) => {
      const returnAt = addLocalDays(now, days);

      expect(readClock({ startAt: null, returnAt }, 'days', now)).toMatchObject({ days });
      expect(countDaysBetween(toLocalDate(now), toLocalDate(returnAt))).toBe(days);
    }),
    RUN_OPTIONS,
  );
});

test('weeks and days add up to the day count', () => {
  fc.assert(
    fc.property(datesArbitrary, instantPairArbitrary, (dates, [now]) => {
      const { weeks = 0, days = 0 } = readClock(dates, 'weeksDays', now);

      expect(weeks * 7 + days).toBe(readClock(dates, 'days', now).days ?? 0);
    }),
    RUN_OPTIONS,
  );
});

test('days, hours, minutes and seconds add up to the time from the return, within 1 s', () => {
  fc.assert(
    fc.property(datesArbitrary, instantPairArbitrary, (dates, [now]) => {
      const { days, hours, minutes, seconds } = readClock(dates, 'dhm', now);
      const readingMs = (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;

      expect(Math.abs(readingMs - Math.abs(dates.returnAt - now))).toBeLessThan(1000);
    }),
    RUN_OPTIONS,
  );
});

test('the next milestone is within the deployment and not in the past', () => {
  fc.assert(
    fc.property(datesArbitrary, instantPairArbitrary, (dates, [now]) => {
      const milestone = findNextMilestone(dates, toLocalDate(now));
      fc.pre(milestone !== null);

      expect(countDaysBetween(toLocalDate(now), milestone.date)).toBeGreaterThanOrEqual(0);
      expect(countDaysBetween(toLocalDate(dates.startAt), milestone.date)).toBeGreaterThanOrEqual(
        0,
      );
      expect(countDaysBetween(toLocalDate(dates.returnAt), milestone.date)).toBeLessThanOrEqual(0);
    }),
    RUN_OPTIONS,
  );
});

test('the listed stage changes predict the stage at any later time', () => {
  fc.assert(
    fc.property(datesArbitrary, instantPairArbitrary, (dates, [now, later]) => {
      const changes = listStageChanges(dates, now);
      // Some stages include the instant of their boundary and others exclude it.
      fc.pre(changes.every(({ startsAt }) => Number(startsAt) !== Number(later)));
      const lastChange = changes.filter(({ startsAt }) => startsAt < later).at(-1);

      expect(lastChange?.stage ?? calculateStage(dates, now)).toBe(calculateStage(dates, later));
    }),
    RUN_OPTIONS,
  );
});
