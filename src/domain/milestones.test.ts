import { buildDates } from '@tests/support/deployment-dates';

import { findNextMilestone } from './milestones';

test.each([
  ['2025-01-01', { name: 'firstMonth', date: '2025-02-10' }],
  ['2025-02-10', { name: 'firstMonth', date: '2025-02-10' }],
  ['2025-02-11', { name: 'hundredDaysLeft', date: '2025-04-01' }],
  ['2025-04-02', { name: 'halfway', date: '2025-04-11' }],
  ['2025-04-12', { name: 'thirtyDaysLeft', date: '2025-06-10' }],
  ['2025-06-11', { name: 'sevenDaysLeft', date: '2025-07-03' }],
  ['2025-07-04', null],
])('on %s the next milestone is %j', (today, expectedMilestone) => {
  expect(findNextMilestone(buildDates('2025-01-10T12:00', '2025-07-10T12:00'), today)).toEqual(
    expectedMilestone,
  );
});

test('a milestone before the start is left out', () => {
  expect(
    findNextMilestone(buildDates('2025-03-01T12:00', '2025-03-21T12:00'), '2024-10-01').name,
  ).toBe('halfway');
});

test('a milestone after the return is left out', () => {
  expect(
    findNextMilestone(buildDates('2025-03-01T12:00', '2025-03-21T12:00'), '2025-03-20'),
  ).toBeNull();
});
