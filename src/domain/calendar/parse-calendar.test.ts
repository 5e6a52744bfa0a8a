import {
  buildCalendar,
  buildComponent,
  buildEvent,
  NOW,
  parseComponents,
  parseEvents,
  parseStarts,
} from '@tests/support/build-calendar';

import { parseCalendar } from './parse-calendar';

const START = 'DTSTART:20270201T150000Z';
const VALID_EVENT = buildEvent('UID:coffee', START, 'SUMMARY:Café des', '  familles');
const VALID_CALENDAR = buildCalendar(VALID_EVENT);

describe('the body', () => {
  test.each([
    ['an empty body', '', /no BEGIN:VCALENDAR/],
    ['JSON', '{"error":"Not found"}', /no BEGIN:VCALENDAR/],
    ['an HTML page', `<!DOCTYPE html><pre>\n${VALID_CALENDAR}</pre>`, /HTML page/],
    ['a body truncated after an event', VALID_CALENDAR.replace('END:VCALENDAR', ''), /truncated/],
    ['a truncated second calendar', VALID_CALENDAR + VALID_CALENDAR.slice(0, 60), /truncated/],
  ])('rejects %s', async (_name, icsText, expectedError) => {
    await expect(parseCalendar(icsText, NOW)).rejects.toThrow(expectedError);
  });

  test.each([
    ['a byte order mark', `\uFEFF${VALID_CALENDAR}`],
    ['LF line endings', VALID_CALENDAR.replaceAll('\r', '')],
    ['CR line endings', VALID_CALENDAR.replaceAll('\n', '')],
    ['line endings converted twice', VALID_CALENDAR.replaceAll('\r', '\r\r')],
    [
      'lowercase names',
      VALID_CALENDAR.replace('SUMMARY', 'summary').replaceAll('VEVENT', 'vevent'),
    ],
    ['a leading PHP notice', `<br />\n<b>Notice</b>: Undefined index<br />\n${VALID_CALENDAR}`],
    ['a trailing cache comment', `${VALID_CALENDAR.trim()}<!-- cached -->`],
    ['concatenated calendars', buildCalendar() + VALID_CALENDAR],
  ])('accepts %s', async (_name, icsText) => {
    expect((await parseCalendar(icsText, NOW)).events).toMatchObject([
      { title: 'Café des familles' },
    ]);
  });

  test('returns no events for an empty calendar', async () => {
    expect(await parseComponents()).toEqual({ events: [], skippedCount: 0 });
  });

  test('ignores a VTODO', async () => {
    expect(await parseEvents(buildComponent('VTODO', START))).toEqual([]);
  });

  test.each([
    ['no DTSTART', buildEvent('SUMMARY:Playgroup')],
    ['an invalid DTSTART', buildEvent('DTSTART:tomorrow')],
    ['a nonexistent date', buildEvent('DTSTART:20270230T100000Z')],
    ['an invalid DTEND', buildEvent(START, 'DTEND:20270201T990000Z')],
    ['an invalid DURATION', buildEvent(START, 'DURATION:PTH')],
    ['an invalid RRULE', buildEvent(START, 'RRULE:FREQ=SOMETIMES')],
    ['no END line', `BEGIN:VEVENT\r\n${START}`],
  ])('skips and counts an event with %s', async (_name, malformedEvent) => {
    expect(await parseComponents(malformedEvent, VALID_EVENT)).toMatchObject({
      events: [{ uid: 'coffee' }],
      skippedCount: 1,
    });
  });
});

describe('text', () => {
  test('unescapes the title, location and description', async () => {
    const event = buildEvent(
      START,
      'SUMMARY;LANGUAGE=en-CA:Soup\\; bread',
      'LOCATION;ALTREP="https://example.org/map":Hall\\, room 2',
      'DESCRIPTION:One\\nTwo',
    );

    expect(await parseEvents(event)).toMatchObject([
      { title: 'Soup; bread', location: 'Hall, room 2', description: 'One\nTwo' },
    ]);
  });

  test('returns null for a blank location and description', async () => {
    expect(await parseEvents(buildEvent(START, 'LOCATION:', 'DESCRIPTION:\\n'))).toMatchObject([
      { location: null, description: null },
    ]);
  });

  test('uses X-ALT-DESC when DESCRIPTION is absent', async () => {
    const event = buildEvent(START, 'X-ALT-DESC;FMTTYPE=text/html:<p>Welcome</p>');

    expect(await parseEvents(event)).toMatchObject([{ description: '<p>Welcome</p>' }]);
  });

  test('ignores the properties of an alarm', async () => {
    const event = buildEvent(buildComponent('VALARM', 'UID:alarm', 'DESCRIPTION:Reminder'), START);

    expect(await parseEvents(event)).toMatchObject([{ uid: 'playgroup', description: null }]);
  });

  test('keeps an event whose unused lines are malformed', async () => {
    const event = buildEvent(START, 'X-APPLE-STRUCTURED-LOCATION;X-TITLE="Hall', 'Canada:geo:1,2');

    expect(await parseEvents(event)).toHaveLength(1);
  });
});

describe('the end', () => {
  test.each([
    ['a date without an end', ['DTSTART;VALUE=DATE:20270201'], '2027-02-02'],
    ['an end date equal to the start', ['DTSTART:20270201', 'DTEND:20270201'], '2027-02-02'],
    ['several days', ['DTSTART;VALUE=DATE:20270312', 'DTEND;VALUE=DATE:20270316'], '2027-03-16'],
    ['VALUE=DATE with a midnight time', ['DTSTART;VALUE=DATE:20270201T000000'], '2027-02-02'],
    ['a date with DURATION', ['DTSTART;VALUE=DATE:20270201', 'DURATION:P1W'], '2027-02-08'],
    ['a time without an end', [START], '2027-02-01T15:00:00.000Z'],
    ['an end before the start', [START, 'DTEND:20270201T140000Z'], '2027-02-01T15:00:00.000Z'],
    ['a time with DURATION', [START, 'DURATION:PT1H30M'], '2027-02-01T16:30:00.000Z'],
    [
      'P1D across a transition',
      ['DTSTART:20270313T120000', 'DURATION:P1D'],
      '2027-03-14T16:00:00.000Z',
    ],
    [
      'a floating end after a zoned start',
      ['DTSTART;TZID=America/Halifax:20270201T100000', 'DTEND:20270201T110000'],
      '2027-02-01T15:00:00.000Z',
    ],
  ])('is computed for %s', async (_name, lines, endsAt) => {
    expect(await parseEvents(buildEvent(...lines))).toMatchObject([{ endsAt }]);
  });
});

describe('the window', () => {
  test.each([
    ['is in progress', ['DTSTART:20261201T150000Z', 'DTEND:20270110T170001Z']],
    ['is in progress by its DURATION', ['DTSTART:20261201T150000Z', 'DURATION:P10W']],
    ['starts in the last second', ['DTSTART:20280110T165959Z']],
  ])('includes an event that %s', async (_name, lines) => {
    expect(await parseEvents(buildEvent(...lines))).toHaveLength(1);
  });

  test.each([
    ['ended years ago', ['DTSTART:20200110T160000Z', 'DTEND:20200110T170000Z']],
    ['ends exactly now', ['DTSTART:20270110T160000Z', 'DTEND:20270110T170000Z']],
    ['starts after 365 days', ['DTSTART:20280110T170001Z']],
    ['is cancelled', [START, 'STATUS:CANCELLED']],
  ])('excludes an event that %s', async (_name, lines) => {
    expect(await parseComponents(buildEvent(...lines))).toEqual({ events: [], skippedCount: 0 });
  });

  test('keeps an all-day event until midnight in the device zone', async () => {
    const icsText = buildCalendar(buildEvent('DTSTART;VALUE=DATE:20270110'));

    const { events } = await parseCalendar(icsText, new Date('2027-01-10T23:59:00-05:00'));

    expect(events).toMatchObject([{ allDay: true, startsAt: '2027-01-10' }]);
  });

  test('sorts an all-day event at midnight in the device zone', async () => {
    const starts = await parseStarts(
      buildEvent('UID:morning', 'DTSTART:20270202T090000'),
      buildEvent('UID:all-day', 'DTSTART;VALUE=DATE:20270202'),
      buildEvent('UID:evening', 'DTSTART:20270201T210000'),
    );

    expect(starts).toEqual(['2027-02-02T02:00Z', '2027-02-02', '2027-02-02T14:00Z']);
  });
});
