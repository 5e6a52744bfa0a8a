import { MAX_CALENDAR_BYTES } from '@/constants/limits';

import { reportCalendar } from './report-calendar';
import { BUILD_TIME, CALENDAR_ICS } from './test-support';

test('lists each upcoming event in local time', async () => {
  expect(await reportCalendar(Buffer.from(CALENDAR_ICS), BUILD_TIME)).toEqual({
    isValid: true,
    lines: expect.arrayContaining(['  2027-01-15 10:00  Coffee morning']),
  });
});

test.each([
  [
    'an event without a start',
    Buffer.from(CALENDAR_ICS.replace(/DTSTART.*\n/, '')),
    'would skip: 1',
  ],
  ['an HTML page', Buffer.from('<html>'), 'not a complete iCalendar file'],
  ['a file above MAX_CALENDAR_BYTES', Buffer.alloc(MAX_CALENDAR_BYTES + 1), 'exceeds the limit'],
])('reports %s', async (_name, bytes, expectedText) => {
  expect(await reportCalendar(bytes, BUILD_TIME)).toEqual({
    isValid: false,
    lines: expect.arrayContaining([expect.stringContaining(expectedText)]),
  });
});
