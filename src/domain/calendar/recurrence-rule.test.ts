import { buildEvent, parseComponents, parseStarts } from '@tests/support/build-calendar';

test.each([
  ['an interval', '20270201', 'FREQ=WEEKLY;INTERVAL=2;COUNT=2', ['2027-02-01', '2027-02-15']],
  ['the last Friday', '20270129', 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=2', ['2027-01-29', '2027-02-26']],
  ['the fifth Friday', '20270129', 'FREQ=MONTHLY;BYDAY=5FR;COUNT=2', ['2027-01-29', '2027-04-30']],
  [
    'BYSETPOS',
    '20270112',
    'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2;COUNT=2',
    ['2027-01-12', '2027-02-09'],
  ],
  ['the 31st', '20270131', 'FREQ=MONTHLY;COUNT=2', ['2027-01-31', '2027-03-31']],
  ['29 February in a common year', '20240229', 'FREQ=YEARLY', []],
  ['an anniversary from before 1970', '18670701', 'FREQ=YEARLY', ['2027-07-01']],
  ['spaces in BYDAY', '20270201', 'FREQ=WEEKLY;BYDAY=MO, WE;COUNT=2', ['2027-02-01', '2027-02-03']],
  ['a count that began in the past', '20261228', 'FREQ=WEEKLY;COUNT=3', ['2027-01-11']],
  [
    'a non-matching DTSTART',
    '20270201',
    'FREQ=WEEKLY;BYDAY=WE;COUNT=2',
    ['2027-02-01', '2027-02-03'],
  ],
  ['COUNT=-1', '20270201', 'FREQ=DAILY;COUNT=-1;UNTIL=20270202', ['2027-02-01', '2027-02-02']],
  ['UNTIL before DTSTART', '20270201', 'FREQ=DAILY;UNTIL=20270131', []],
  ['an empty value', '20270201', '', ['2027-02-01']],
])('expands a rule with %s', async (_name, startDate, rule, expectedStarts) => {
  const event = buildEvent(`DTSTART;VALUE=DATE:${startDate}`, `RRULE:${rule}`);

  expect(await parseStarts(event)).toEqual(expectedStarts);
});

test.each([
  ['equal to the last start', '20270204T010000Z', 3],
  ['one second before the last start', '20270204T005959Z', 2],
  ['given as a date', '20270203', 3],
  ['given as a floating time', '20270203T200000', 3],
])('applies an UNTIL %s', async (_name, until, expectedCount) => {
  const event = buildEvent(
    'DTSTART;TZID=America/Toronto:20270201T200000',
    `RRULE:FREQ=DAILY;UNTIL=${until}`,
  );

  expect(await parseStarts(event)).toHaveLength(expectedCount);
});

test('keeps the local weekday and time across a daylight saving transition', async () => {
  const event = buildEvent(
    'DTSTART;TZID=America/Halifax:20270309T210000',
    'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=2',
  );

  expect(await parseStarts(event)).toEqual(['2027-03-10T01:00Z', '2027-03-17T00:00Z']);
});

test('includes a multi-day occurrence that is in progress', async () => {
  const event = buildEvent('DTSTART:20201220', 'DTEND:20210115', 'RRULE:FREQ=YEARLY');

  expect(await parseStarts(event)).toEqual(['2026-12-20', '2027-12-20']);
});

test('expands a daily rule that began decades ago', async () => {
  const event = buildEvent('DTSTART:19900101T150000Z', 'RRULE:FREQ=DAILY');

  expect(await parseStarts(event)).toHaveLength(365);
});

test.each(['YEARLY', 'MONTHLY', 'DAILY', 'SECONDLY'])(
  'returns no events for a %s rule that never matches',
  async (frequency) => {
    const event = buildEvent(
      'DTSTART:20200101T150000Z',
      `RRULE:FREQ=${frequency};BYMONTH=2;BYMONTHDAY=30`,
    );

    expect(await parseStarts(event)).toEqual([]);
  },
);

test.each(['FREQ=SECONDLY', 'FREQ=MINUTELY;COUNT=999999999', 'FREQ=DAILY;INTERVAL=0'])(
  'skips and counts an event with the rule %s',
  async (rule) => {
    const event = buildEvent('DTSTART:20200101T150000Z', `RRULE:${rule}`);

    expect(await parseComponents(event)).toEqual({ events: [], skippedCount: 1 });
  },
);
