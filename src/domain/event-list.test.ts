import { buildEvent, parseEvents } from '@tests/support/build-calendar';

import { buildEventList } from './event-list';

const TODAY = '2027-01-10';

test('puts a heading before each month and marks its first and last event', async () => {
  const events = await parseEvents(
    buildEvent('DTSTART;VALUE=DATE:20270118', 'RRULE:FREQ=WEEKLY;COUNT=3'),
  );

  expect(buildEventList(events, TODAY)).toMatchObject([
    { kind: 'month', key: 'month:2027-1' },
    { kind: 'event', isFirst: true, isLast: false },
    { kind: 'event', isFirst: false, isLast: true },
    { kind: 'month', key: 'month:2027-2' },
    { kind: 'event', isFirst: true, isLast: true },
  ]);
});

test('takes the month from the device zone', async () => {
  const events = await parseEvents(buildEvent('DTSTART:20270201T020000Z'));

  expect(buildEventList(events, TODAY)[0]).toMatchObject({ key: 'month:2027-1' });
});

test('lists an event that began last month under today', async () => {
  const events = await parseEvents(
    buildEvent('DTSTART;VALUE=DATE:20261220', 'DTEND;VALUE=DATE:20270115'),
  );

  expect(buildEventList(events, TODAY)).toMatchObject([
    { key: 'month:2027-1' },
    { date: new Date('2027-01-10T12:00') },
  ]);
});

test('separates the same month of two years', async () => {
  const events = await parseEvents(
    buildEvent('DTSTART;VALUE=DATE:20270120', 'RDATE;VALUE=DATE:20280105'),
  );

  expect(buildEventList(events, TODAY)).toMatchObject([
    { kind: 'month', isCurrentYear: true },
    { kind: 'event' },
    { kind: 'month', isCurrentYear: false },
    { kind: 'event' },
  ]);
});
