import {
  buildComponent,
  buildEvent,
  parseEvents,
  parseStarts,
} from '@tests/support/build-calendar';

const START = 'DTSTART;VALUE=DATE:20270201';
const LATER_START = 'DTSTART;VALUE=DATE:20270202';
const RECURRENCE_ID = 'RECURRENCE-ID;VALUE=DATE:20270201';

async function parseIds(...events) {
  return (await parseEvents(...events)).map((event) => event.id);
}

describe('revisions of one UID', () => {
  test.each([
    ['the higher SEQUENCE', ['SEQUENCE:10'], ['SEQUENCE:9']],
    ['the later DTSTAMP', ['DTSTAMP:20270102T000000Z'], ['DTSTAMP:20270101T000000Z']],
    ['the newer override', [RECURRENCE_ID, 'SEQUENCE:2'], [RECURRENCE_ID, 'SEQUENCE:1']],
  ])('keeps only %s', async (_name, newerLines, olderLines) => {
    const starts = await parseStarts(
      buildEvent(START, ...newerLines),
      buildEvent(LATER_START, ...olderLines),
    );

    expect(starts).toEqual(['2027-02-01']);
  });

  test('drops an upcoming revision when the newer one has finished', async () => {
    expect(
      await parseStarts(buildEvent(START), buildEvent('DTSTART:20261201', 'SEQUENCE:1')),
    ).toEqual([]);
  });

  test('keeps equal revisions that have different starts', async () => {
    expect(await parseStarts(buildEvent(START), buildEvent(LATER_START))).toHaveLength(2);
  });

  test('merges exact duplicates', async () => {
    expect(await parseStarts(buildEvent(START), buildEvent(START))).toHaveLength(1);
  });
});

describe('the id', () => {
  test('is unchanged when a single event is rescheduled', async () => {
    const [originalId] = await parseIds(buildEvent(START));

    expect(await parseIds(buildEvent(LATER_START))).toEqual([originalId]);
  });

  test('is unchanged when an occurrence is moved', async () => {
    const master = buildEvent(START, 'RRULE:FREQ=YEARLY');
    const [originalId] = await parseIds(master);

    expect(await parseIds(master, buildEvent(RECURRENCE_ID, LATER_START))).toEqual([originalId]);
  });

  test('differs between simultaneous events without a UID', async () => {
    const ids = await parseIds(
      buildComponent('VEVENT', START, 'SUMMARY:Yoga'),
      buildComponent('VEVENT', START, 'SUMMARY:Skating'),
    );

    expect(new Set(ids).size).toBe(2);
  });
});
