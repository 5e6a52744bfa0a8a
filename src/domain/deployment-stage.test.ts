import { buildDates, datesArbitrary, instantPairArbitrary } from '@tests/support/deployment-dates';
import fc from 'fast-check';

import { calculateStage, STAGES } from './deployment-stage';

test.each([
  ['2025-01-10T11:59', 'pre'],
  ['2025-01-10T12:00', 'departure'],
  ['2025-01-17T11:59', 'departure'],
  ['2025-01-17T12:00', 'mid'],
  ['2025-06-10T12:00', 'mid'],
  ['2025-06-10T12:01', 'preReunion'],
  ['2025-07-10T12:00', 'reunion'],
  ['2025-08-09T12:00', 'reunion'],
  ['2025-08-09T12:01', 'post'],
])('at %s a six-month deployment is in %s', (now, expectedStage) => {
  expect(calculateStage(buildDates('2025-01-10T12:00', '2025-07-10T12:00'), new Date(now))).toBe(
    expectedStage,
  );
});

test.each([
  ['no dates', null, null, 'pre'],
  ['only a distant return', null, '2025-07-10T12:00', 'mid'],
  ['only a near return', null, '2025-04-10T12:00', 'preReunion'],
  ['only a future start', '2025-05-01T12:00', null, 'pre'],
  ['only a past start', '2025-01-10T12:00', null, 'mid'],
  ['day 7 of 20', '2025-03-26T12:00', '2025-04-15T12:00', 'departure'],
  ['day 8 of 20', '2025-03-25T12:00', '2025-04-14T12:00', 'preReunion'],
  ['day 4 of 3', '2025-03-28T12:00', '2025-03-31T12:00', 'reunion'],
])('%s (%s to %s) is %s', (_description, start, end, expectedStage) => {
  expect(calculateStage(buildDates(start, end), new Date('2025-04-01T12:00'))).toBe(expectedStage);
});

test('the first week is seven calendar days across a daylight saving change', () => {
  expect(calculateStage(buildDates('2025-03-05T12:00', null), new Date('2025-03-12T12:00'))).toBe(
    'mid',
  );
});

test('the stage never moves backwards as time passes', () => {
  fc.assert(
    fc.property(datesArbitrary, instantPairArbitrary, (dates, [earlier, later]) => {
      expect(STAGES.indexOf(calculateStage(dates, later))).toBeGreaterThanOrEqual(
        STAGES.indexOf(calculateStage(dates, earlier)),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
