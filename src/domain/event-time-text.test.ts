import { FORMATTERS } from '@/lib/formatters';

import { formatEventDateTime, formatEventTime } from './event-time-text';

const context = {
  formatDate: FORMATTERS.en.formatDate,
  today: '2027-01-10',
  labels: { allDay: 'All day', today: 'Today', tomorrow: 'Tomorrow' },
};

function buildSchedule(localStart: string, localEnd: string) {
  return {
    allDay: false,
    startsAt: new Date(localStart).toISOString(),
    endsAt: new Date(localEnd).toISOString(),
  };
}

// ICU versions differ in the kind of space that they put in a time.
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['2027-01-12T10:00', '2027-01-12T11:30', '10:00 – 11:30 a.m.'],
  ['2027-01-12T11:00', '2027-01-12T13:00', '11:00 a.m. – 1:00 p.m.'],
  ['2027-01-12T10:00', '2027-01-12T10:00', '10:00 a.m.'],
  ['2027-01-12T20:00', '2027-01-13T00:00', '8:00 p.m. – 12:00 a.m.'],
  ['2027-01-12T09:00', '2027-01-13T00:00', '9:00 a.m. – 12:00 a.m.'],
  ['2027-01-15T16:00', '2027-01-17T14:00', 'Jan 15, 4:00 p.m. – Jan 17, 2:00 p.m.'],
])('formats %s to %s as "%s"', (start, end, expected) => {
  expect(normalizeSpaces(formatEventTime(buildSchedule(start, end), context))).toBe(expected);
});

test.each([
  ['2027-03-14', '2027-03-15', 'All day'],
  ['2027-03-15', '2027-03-20', 'Mar 15 – Mar 19'],
])('formats the all-day range %s to %s as "%s"', (startsAt, endsAt, expected) => {
  expect(formatEventTime({ allDay: true, startsAt, endsAt }, context)).toBe(expected);
});

test('uses the 24-hour clock in French', () => {
  const schedule = buildSchedule('2027-01-12T17:30', '2027-01-12T19:30');

  const text = formatEventTime(schedule, { ...context, formatDate: FORMATTERS.fr.formatDate });

  expect(normalizeSpaces(text)).toBe('17 h 30 – 19 h 30');
});

test.each([
  ['2027-01-10', '2027-01-11', 'Today · All day'],
  ['2027-01-11', '2027-01-12', 'Tomorrow · All day'],
  ['2027-01-12', '2027-01-13', 'Tuesday, January 12 · All day'],
  ['2027-01-09', '2027-01-13', 'Jan 9 – Jan 12'],
])('names the day of %s to %s as "%s"', (startsAt, endsAt, expected) => {
  expect(formatEventDateTime({ allDay: true, startsAt, endsAt }, context)).toBe(expected);
});
