import { screen } from '@testing-library/react-native';
import { changeDevice, doubleTapControl, tapControl } from '@tests/support/app-driver';
import { buildCalendar, buildEvent } from '@tests/support/build-calendar';
import { DETAIL_URL, TIME_LINES, buildPotluck, launchEvents } from '@tests/support/event-fixture';
import { listActivities } from '@tests/support/test-phone';

describe('Event detail', () => {
  test.each(['a/b #c@d 100%', 'a%20b%2F', 'https://centre.example/?p=1&q=(2)', 'fête 🎉'])(
    'opens the event with UID %j',
    async (uid) => {
      await launchEvents({
        response: buildCalendar(buildEvent(`UID:${uid}`, 'SUMMARY:Potluck', ...TIME_LINES)),
      });

      await tapControl(/^Potluck/);

      expect(screen.getByRole('heading', { name: 'Potluck' })).toBeVisible();
    },
  );

  test('shows emoji, quotes and markup in the title and location as text', async () => {
    const text = `🎉 "Sam's" <b>{{date}}</b>`;
    const event = buildEvent('UID:potluck', `SUMMARY:${text}`, `LOCATION:${text}`, ...TIME_LINES);

    await launchEvents({ url: DETAIL_URL, response: buildCalendar(event) });

    expect(screen.getAllByText(text)).toHaveLength(2);
  });

  test('reduces an HTML description to text and its valid links', async () => {
    const html =
      '<p>Bring a <b>dish</b> 🥧</p><a href="https://centre.example/a">Book</a> <a href="https://[">Invalid</a>';

    await launchEvents({ url: DETAIL_URL, response: buildPotluck(`DESCRIPTION:${html}`) });

    expect(screen.getByText('Bring a dish 🥧')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Book/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Invalid/ })).toBeNull();
  });

  test('shows the inclusive last day of an all-day event', async () => {
    const event = buildEvent(
      'UID:potluck',
      'DTSTART;VALUE=DATE:20250407',
      'DTEND;VALUE=DATE:20250412',
    );

    await launchEvents({ url: DETAIL_URL, response: buildCalendar(event) });

    expect(screen.getByText('Until Friday, April 11, 2025')).toBeVisible();
  });

  test('shows Not found for a link to a missing event', async () => {
    await launchEvents({ url: '/events/missing' });

    expect(screen.getByText('We can’t find that page')).toBeVisible();
  });

  test('shows the failure for a link when the calendar has never loaded', async () => {
    await launchEvents({ url: DETAIL_URL, response: new Error('status 500') });

    expect(screen.getByText('Events couldn’t load')).toBeVisible();
  });

  test('adds only the opened occurrence of a series', async () => {
    const phone = await launchEvents({ response: buildPotluck('RRULE:FREQ=WEEKLY;COUNT=3') });

    await tapControl(/April 17/);
    await tapControl('Add this event');

    expect(listActivities(phone, 'addCalendarEvent')).toEqual([
      'Potluck\n2025-04-17T21:30:00.000Z – 2025-04-17T23:30:00.000Z',
    ]);
  });

  test('adds one event on a double tap', async () => {
    const phone = await launchEvents({ url: DETAIL_URL });

    await doubleTapControl('Add this event');

    expect(listActivities(phone, 'addCalendarEvent')).toHaveLength(1);
  });

  test.each([
    [{ calendarPermission: 'granted' }, 'Added to your calendar'],
    [{ calendarPermission: 'denied' }, 'Not added – allow calendar access to add this event'],
    [{ isStorageFull: true }, 'Couldn’t add this event – try again'],
  ] as const)('reports the result of adding with %j', async (settings, expectedMessage) => {
    const phone = await launchEvents({ url: DETAIL_URL });
    await changeDevice(phone, settings);

    await tapControl('Add this event');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('claims no success when the system form closes without a result', async () => {
    const phone = await launchEvents({ url: DETAIL_URL });
    jest.spyOn(phone.adapters.calendar, 'addEvent').mockResolvedValue({ status: 'closed' });

    await tapControl('Add this event');

    expect(screen.queryByText('Added to your calendar')).toBeNull();
  });

  test('offers the settings when permission is blocked', async () => {
    const phone = await launchEvents({
      url: DETAIL_URL,
      device: { calendarPermission: 'blocked' },
    });

    await tapControl('Add this event');
    await tapControl('Open settings');

    expect(listActivities(phone, 'openSettings')).toHaveLength(1);
  });
});
