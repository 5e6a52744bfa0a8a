import { buildCalendar, buildEvent, NOW, parseEvents } from '@tests/support/build-calendar';
import { addDays, addHours, format } from 'date-fns';
import fc from 'fast-check';

import { parseCalendar } from './parse-calendar';

const RUN_OPTIONS = { seed: 5545, numRuns: 200 };
const SERIES = buildEvent(
  'DTSTART;TZID=America/Halifax:20270201T100000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=5',
  'EXDATE:20270208T140000Z',
);

const seriesArbitrary = fc.record({
  dayOffset: fc.integer({ min: -400, max: 400 }),
  hour: fc.integer({ min: 3, max: 23 }),
  interval: fc.integer({ min: 1, max: 30 }),
  count: fc.integer({ min: 1, max: 60 }),
});

/** The reference model: local `Date` arithmetic, which uses the system's data for Toronto. */
function listExpectedStarts(firstStart, interval, count) {
  return Array.from({ length: count }, (_, index) => addDays(firstStart, index * interval))
    .filter((start) => addHours(start, 1) > NOW && start < addDays(NOW, 365))
    .map((start) => start.toISOString());
}

test('a zoned series matches local date arithmetic', async () => {
  const property = fc.asyncProperty(
    seriesArbitrary,
    async ({ dayOffset, hour, interval, count }) => {
      const firstStart = new Date(2027, 0, 10 + dayOffset, hour);

      const events = await parseEvents(
        buildEvent(
          `DTSTART;TZID=America/Toronto:${format(firstStart, "yyyyMMdd'T'HHmmss")}`,
          'DURATION:PT1H',
          `RRULE:FREQ=DAILY;INTERVAL=${interval};COUNT=${count}`,
        ),
      );

      expect(events.map((event) => event.startsAt)).toEqual(
        listExpectedStarts(firstStart, interval, count),
      );
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});

test('a calendar truncated at any index is rejected', async () => {
  const icsText = buildCalendar(SERIES).trim();
  const property = fc.asyncProperty(fc.nat(icsText.length - 1), async (length) => {
    await expect(parseCalendar(icsText.slice(0, length), NOW)).rejects.toThrow(/icsText/);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('corrupting one event leaves the next event intact', async () => {
  const intactEvent = buildEvent('UID:intact', 'DTSTART:20270301T150000Z');
  const [expectedEvent] = await parseEvents(intactEvent);
  const property = fc.asyncProperty(fc.nat(SERIES.length), fc.string(), async (index, text) => {
    const corruptedEvent = SERIES.slice(0, index) + text + SERIES.slice(index + 1);

    expect(await parseEvents(corruptedEvent, intactEvent)).toContainEqual(expectedEvent);
  });

  await fc.assert(property, RUN_OPTIONS);
});
