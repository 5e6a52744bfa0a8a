import { buildDates } from '@tests/support/deployment-dates';

import { getNextClockMode, resolveClockMode } from './clock-modes';

test('without a start date, the cycle skips percent and sinceStart', () => {
  expect(getNextClockMode(buildDates(null, '2025-07-10'), 'weeksDays')).toBe('days');
});

test('without a return date, the mode is sinceStart', () => {
  expect(resolveClockMode(buildDates('2025-01-10', null), 'days')).toBe('sinceStart');
});
