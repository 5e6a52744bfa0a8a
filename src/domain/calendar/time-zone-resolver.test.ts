import { buildComponent, buildEvent, parseStarts } from '@tests/support/build-calendar';

function buildDaylight(...lines) {
  return buildComponent('DAYLIGHT', 'TZOFFSETFROM:-0400', 'TZOFFSETTO:-0300', ...lines);
}

function buildStandard(...lines) {
  return buildComponent('STANDARD', 'TZOFFSETFROM:-0300', 'TZOFFSETTO:-0400', ...lines);
}

function buildZone(...lines) {
  return buildComponent('VTIMEZONE', 'TZID:Custom', ...lines);
}

function buildZonedEvent(wallTime, tzid = 'Custom') {
  return buildEvent(`DTSTART;TZID=${tzid}:${wallTime}`);
}

describe('with a VTIMEZONE', () => {
  const exchangeZone = buildZone(
    buildStandard('DTSTART:16010101T020000', 'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11'),
    buildDaylight('DTSTART:16010101T020000', 'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3'),
  );

  test.each([
    ['standard time', '20270201T100000', '2027-02-01T14:00Z'],
    ['daylight time', '20270701T100000', '2027-07-01T13:00Z'],
    ['a skipped wall time', '20270314T023000', '2027-03-14T06:30Z'],
    ['the first wall time after a transition', '20270314T030000', '2027-03-14T06:00Z'],
    ['a repeated wall time', '20271107T013000', '2027-11-07T04:30Z'],
  ])('converts %s in a zone whose rules start in 1601', async (_name, wallTime, expectedStart) => {
    expect(await parseStarts(exchangeZone, buildZonedEvent(wallTime))).toEqual([expectedStart]);
  });

  test('finds a zone that follows the event', async () => {
    expect(await parseStarts(buildZonedEvent('20270201T100000'), exchangeZone)).toEqual([
      '2027-02-01T14:00Z',
    ]);
  });

  test.each([
    ['a time before the first transition', [buildDaylight('DTSTART:20270314T020000')]],
    [
      'the DTSTART of an observance with RDATE',
      [
        buildDaylight('DTSTART:20260308T020000'),
        buildStandard('DTSTART:20261101T020000', 'RDATE:20271107T020000'),
      ],
    ],
    [
      'an RDATE list',
      [
        buildDaylight('DTSTART:20260308T020000'),
        buildStandard('DTSTART:20241103T020000', 'RDATE:20251102T020000,20261101T020000'),
      ],
    ],
    [
      'two zones in one component',
      [
        buildStandard('DTSTART:20261101T020000'),
        'TZID:Other',
        buildDaylight('DTSTART:20270101T020000'),
      ],
    ],
  ])('handles %s', async (_name, lines) => {
    expect(await parseStarts(buildZone(...lines), buildZonedEvent('20270201T100000'))).toEqual([
      '2027-02-01T14:00Z',
    ]);
  });

  test.each([
    ['has an escaped comma', 'Halifax\\, Moncton', '"Halifax, Moncton"'],
    ['is also in the bundled data', 'America/Toronto', 'America/Toronto'],
  ])('uses the definition of a TZID that %s', async (_name, definedTzid, tzid) => {
    const zone = buildComponent(
      'VTIMEZONE',
      `TZID:${definedTzid}`,
      buildStandard('DTSTART:19700101T000000'),
    );

    expect(await parseStarts(zone, buildZonedEvent('20270201T100000', tzid))).toEqual([
      '2027-02-01T14:00Z',
    ]);
  });

  test('reads the onsets of The Events Calendar as UTC', async () => {
    const starts = await parseStarts(
      'PRODID:-//Family Centre - ECPv6.3.3//NONSGML v1.0//EN',
      buildZone(buildDaylight('DTSTART:20270314T060000')),
      buildZonedEvent('20270314T053000'),
    );

    expect(starts).toEqual(['2027-03-14T08:30Z']);
  });

  test('uses the bundled data when the definition is empty', async () => {
    const starts = await parseStarts(
      buildComponent('VTIMEZONE', 'TZID:America/Halifax'),
      buildZonedEvent('20270201T100000', 'America/Halifax'),
    );

    expect(starts).toEqual(['2027-02-01T14:00Z']);
  });
});

describe('without a VTIMEZONE', () => {
  test.each([
    ['America/St_Johns', '13:30'],
    ['America/Vancouver', '17:00'],
    ['Canada/Atlantic', '14:00'],
    ['america/halifax', '14:00'],
    ['/mozilla.org/20050126_1/America/Halifax', '14:00'],
    ['Atlantic Standard Time', '14:00'],
    ['FLE Standard Time', '08:00'],
    ['"(UTC-04:00) Atlantic Time (Canada)"', '14:00'],
    ['(UTC-06:00) Saskatchewan', '16:00'],
    ['"(UTC-03:30) Newfoundland"', '13:30'],
    ['"tzone://Microsoft/Utc"', '10:00'],
    ['UTC', '10:00'],
    ['UTC+0', '10:00'],
    ['UTC-4', '14:00'],
  ])('resolves the TZID %s', async (tzid, expectedTime) => {
    expect(await parseStarts(buildZonedEvent('20270201T100000', tzid))).toEqual([
      `2027-02-01T${expectedTime}Z`,
    ]);
  });

  test('uses the device zone for an unknown TZID', async () => {
    expect(await parseStarts(buildZonedEvent('20270201T100000'))).toEqual(['2027-02-01T15:00Z']);
  });

  test('uses the device zone for a floating time', async () => {
    expect(await parseStarts(buildEvent('DTSTART:20270201T100000'))).toEqual(['2027-02-01T15:00Z']);
  });

  test('uses X-WR-TIMEZONE for a floating time', async () => {
    const starts = await parseStarts(
      'X-WR-TIMEZONE:America/Halifax',
      buildEvent('DTSTART:20270201T100000'),
    );

    expect(starts).toEqual(['2027-02-01T14:00Z']);
  });
});
