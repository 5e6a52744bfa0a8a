import { buildEvent, parseEvents, parseStarts } from '@tests/support/build-calendar';

const START = 'DTSTART;TZID=America/Halifax:20270201T100000';
const RULE = 'RRULE:FREQ=WEEKLY;COUNT=3';
const MASTER = buildEvent(START, RULE, 'LOCATION:Gym');
const [FIRST, SECOND, THIRD] = ['2027-02-01T14:00Z', '2027-02-08T14:00Z', '2027-02-15T14:00Z'];
const SECOND_ID = 'RECURRENCE-ID;TZID=America/Halifax:20270208T100000';
const OVERRIDE = buildEvent(SECOND_ID, 'DTSTART:20270209T180000Z');
const MOVED = '2027-02-09T18:00Z';

describe.each([
  ['a zoned time', ';TZID=America/Halifax:20270208T100000'],
  ['a time in another zone', ';TZID=America/Toronto:20270208T090000'],
  ['a UTC time', ':20270208T140000Z'],
  ['a floating time', ':20270208T100000'],
  ['a date', ';VALUE=DATE:20270208'],
])('an occurrence identified by %s', (_name, suffix) => {
  test('is removed by EXDATE', async () => {
    expect(await parseStarts(buildEvent(START, RULE, `EXDATE${suffix}`))).toEqual([FIRST, THIRD]);
  });

  test('is moved by an override', async () => {
    const override = buildEvent(`RECURRENCE-ID${suffix}`, 'DTSTART:20270209T180000Z');

    expect(await parseStarts(MASTER, override)).toEqual([FIRST, MOVED, THIRD]);
  });
});

describe('date lists', () => {
  test('removes every item of an EXDATE list, DTSTART included', async () => {
    const event = buildEvent(START, RULE, 'EXDATE:20270201T140000Z,20270215T140000Z');

    expect(await parseStarts(event)).toEqual([SECOND]);
  });

  test('adds RDATE to DTSTART', async () => {
    expect(await parseStarts(buildEvent(START, 'RDATE:20270215T140000Z'))).toEqual([FIRST, THIRD]);
  });

  test('does not duplicate an RDATE that the rule generates', async () => {
    expect(await parseStarts(buildEvent(START, RULE, 'RDATE:20270215T140000Z'))).toHaveLength(3);
  });

  test.each(['PT3H', '20270215T170000Z'])('applies the RDATE period end %s', async (periodEnd) => {
    const event = buildEvent(
      'DTSTART:20200101T140000Z',
      `RDATE;VALUE=PERIOD:20270215T140000Z/${periodEnd}`,
    );

    expect(await parseEvents(event)).toMatchObject([{ endsAt: '2027-02-15T17:00:00.000Z' }]);
  });
});

describe('overrides', () => {
  test('applies an override that precedes its master', async () => {
    expect(await parseStarts(OVERRIDE, MASTER)).toEqual([FIRST, MOVED, THIRD]);
  });

  test('keeps an override that has no master', async () => {
    expect(await parseStarts(OVERRIDE)).toEqual([MOVED]);
  });

  test('does not apply an override to another UID', async () => {
    expect(await parseStarts(buildEvent('UID:other', START, RULE), OVERRIDE)).toContain(SECOND);
  });

  test.each([
    ['cancelled', ['DTSTART:20270208T140000Z', 'STATUS:CANCELLED']],
    ['cancelled without DTSTART', ['STATUS:CANCELLED']],
    ['moved into the past', ['DTSTART:20261201T140000Z']],
  ])('removes an occurrence that is %s', async (_name, lines) => {
    expect(await parseStarts(MASTER, buildEvent(SECOND_ID, ...lines))).toEqual([FIRST, THIRD]);
  });

  test('includes an occurrence moved from a finished series into the window', async () => {
    const master = buildEvent('DTSTART:20261201T140000Z', RULE);
    const override = buildEvent('RECURRENCE-ID:20261208T140000Z', 'DTSTART:20270209T180000Z');

    expect(await parseStarts(master, override)).toEqual([MOVED]);
  });

  test('removes the overrides of a cancelled series', async () => {
    expect(await parseStarts(buildEvent(START, RULE, 'STATUS:CANCELLED'), OVERRIDE)).toEqual([]);
  });

  test('matches an all-day occurrence by a zoned midnight', async () => {
    const master = buildEvent('DTSTART;VALUE=DATE:20270201', RULE);
    const override = buildEvent(
      'RECURRENCE-ID;TZID=FLE Standard Time:20270208T000000',
      'DTSTART;VALUE=DATE:20270209',
    );

    expect(await parseStarts(master, override)).toEqual(['2027-02-01', '2027-02-09', '2027-02-15']);
  });
});

describe('RANGE=THISANDFUTURE', () => {
  const rangeId = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270208T140000Z';
  const rangeOverride = buildEvent(
    rangeId,
    'DTSTART:20270209T180000Z',
    'DURATION:PT2H',
    'LOCATION:Hall',
  );

  test('shifts the later occurrences', async () => {
    expect(await parseStarts(MASTER, rangeOverride)).toEqual([FIRST, MOVED, '2027-02-16T18:00Z']);
  });

  test('passes its duration and text to the later occurrences', async () => {
    const events = await parseEvents(MASTER, rangeOverride);

    expect(events[2]).toMatchObject({ endsAt: '2027-02-16T20:00:00.000Z', location: 'Hall' });
  });

  test('keeps the shifted wall time across a daylight saving transition', async () => {
    const master = buildEvent(START, 'RRULE:FREQ=WEEKLY');

    expect(await parseStarts(master, rangeOverride)).toContain('2027-03-16T17:00Z');
  });

  test('shifts an occurrence from beyond the window into it', async () => {
    const master = buildEvent('DTSTART:20270208T140000Z', 'RRULE:FREQ=YEARLY');

    expect(await parseStarts(master, buildEvent(rangeId, 'DTSTART:20270101T140000Z'))).toEqual([
      '2028-01-01T14:00Z',
    ]);
  });

  test.each(['RECURRENCE-ID', 'RECURRENCE-ID;RANGE=THISANDFUTURE'])(
    'is superseded by a later %s',
    async (prefix) => {
      const laterOverride = buildEvent(`${prefix}:20270215T140000Z`, 'DTSTART:20270215T140000Z');

      expect(await parseStarts(MASTER, laterOverride, rangeOverride)).toEqual([
        FIRST,
        MOVED,
        THIRD,
      ]);
    },
  );

  test('cancels the later occurrences', async () => {
    const cancellation = buildEvent(rangeId, 'DTSTART:20270208T140000Z', 'STATUS:CANCELLED');

    expect(await parseStarts(MASTER, cancellation)).toEqual([FIRST]);
  });
});
