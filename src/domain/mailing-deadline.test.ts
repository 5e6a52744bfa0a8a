import { findNextDeadline } from './mailing-deadline';

const deadlines = [
  { id: 'winter', title: 'Winter', date: '2025-11-20' },
  { id: 'spring', title: 'Spring', date: '2025-04-01' },
  { id: 'summer', title: 'Summer', date: '2025-06-01' },
];

test('a deadline applies on its own date', () => {
  expect(findNextDeadline(deadlines, '2025-04-01')?.id).toBe('spring');
});

test('returns the earliest deadline that has not passed', () => {
  expect(findNextDeadline(deadlines, '2025-04-02')?.id).toBe('summer');
});

test('returns null when every deadline has passed', () => {
  expect(findNextDeadline(deadlines, '2025-11-21')).toBeNull();
});
