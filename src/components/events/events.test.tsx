import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  launchAppOn,
  restartApp,
  resumeApp,
  tapControl,
} from '@tests/support/app-driver';
import { buildCalendar, buildEvent } from '@tests/support/build-calendar';
import { buildFeed } from '@tests/support/build-feed';
import {
  createTestPhone,
  listActivities,
  startApplication,
  type TestPhoneOptions,
} from '@tests/support/test-phone';

import { ApplicationContext } from '@/hooks/use-application';
import { useUpcomingEvents } from '@/hooks/use-upcoming-events';

const CALENDAR_URL = 'https://calendar.example/centre.ics';
const DETAIL_URL = '/events/potluck_single';
const TIME_LINES = ['DTSTART:20250410T213000Z', 'DTEND:20250410T233000Z'];

function buildPotluck(...lines: string[]) {
  return buildCalendar(buildEvent('UID:potluck', 'SUMMARY:Potluck', ...TIME_LINES, ...lines));
}

type Options = Pick<TestPhoneOptions, 'device' | 'now'> & {
  url?: string;
  response?: string | Error | Promise<string>;
};

async function createCalendarPhone({ response = buildPotluck(), ...options }: Options = {}) {
  const phone = await createTestPhone({
    ...options,
    feed: buildFeed({ calendarFeedUrl: CALENDAR_URL }),
  });
  phone.adapters.httpClient.setResponse(CALENDAR_URL, response);
  return phone;
}

async function launchEvents({ url = '/events', ...options }: Options = {}) {
  const phone = await createCalendarPhone(options);
  await launchAppOn(phone, url);
  return phone;
}

describe('Events', () => {
  test('lists an event under its month, in device time', async () => {
    await launchEvents({ response: buildPotluck('LOCATION:Main hall\\, 12 Example Road') });

    expect(screen.getByRole('heading', { name: 'April' })).toBeVisible();
    expect(
      screen.getByLabelText('Potluck, Thursday, April 10 · 5:30 – 7:30 p.m., Main hall'),
    ).toBeVisible();
  });

  test('writes the date in the row when large text hides the tile', async () => {
    await launchEvents({ device: { fontScale: 2 } });

    expect(screen.getByText('Thursday, April 10 · 5:30 – 7:30 p.m.')).toBeVisible();
  });

  test('names an event that has no title', async () => {
    await launchEvents({ response: buildCalendar(buildEvent(...TIME_LINES)) });

    expect(screen.getByText('Untitled event')).toBeVisible();
  });

  test('removes an event when it ends', async () => {
    await launchEvents({ now: '2025-04-10T19:29' });
    expect(screen.getByText('Potluck')).toBeVisible();

    await advanceTime(60_000);

    expect(screen.getByText('Nothing coming up')).toBeVisible();
  });

  test('shows a skeleton until the first calendar arrives', async () => {
    await launchEvents({ response: new Promise(() => undefined) });

    expect(screen.getByRole('progressbar', { name: 'Loading events' })).toBeVisible();
  });

  test('offers no subscription when the centre has no calendar', async () => {
    await launchApp({ url: '/events', feed: buildFeed() });

    expect(screen.getByText('No calendar yet')).toBeVisible();
    expect(screen.queryByText('Subscribe to calendar')).toBeNull();
  });

  test('recovers from a failed first request with Try again', async () => {
    const phone = await launchEvents({ response: new Error('status 500') });
    phone.adapters.httpClient.setResponse(CALENDAR_URL, buildPotluck());

    await tapControl('Try again');

    expect(screen.getByText('Potluck')).toBeVisible();
  });

  test('loads the events on reconnection after an offline first launch', async () => {
    const phone = await launchEvents({ device: { connectionType: 'offline' } });
    expect(screen.getByText('You’re offline')).toBeVisible();

    await changeDevice(phone, { connectionType: 'wifi' });

    expect(screen.getByText('Potluck')).toBeVisible();
  });

  test('shows the stored events with a banner after an offline restart', async () => {
    const phone = await launchEvents();
    await changeDevice(phone, { connectionType: 'offline' });

    await restartApp(phone, '/events');

    expect(screen.getByText('Potluck')).toBeVisible();
    expect(screen.getByText('Showing saved content')).toBeVisible();
  });

  test('shows the banner when only the calendar fails', async () => {
    const phone = await launchEvents();
    phone.adapters.httpClient.setResponse(CALENDAR_URL, new Error('status 500'));

    await resumeApp(phone, '2025-04-03T12:00');

    expect(screen.getByText('Showing saved content')).toBeVisible();
  });

  test('refreshes on a pull', async () => {
    const phone = await launchEvents({ response: buildCalendar() });
    phone.adapters.httpClient.setResponse(CALENDAR_URL, buildPotluck());

    await act(async () => screen.getByTestId('event-list').props.refreshControl.props.onRefresh());
    await advanceTime(0);

    expect(screen.getByText('Potluck')).toBeVisible();
  });

  test('subscribes through a webcal link', async () => {
    const phone = await launchEvents();

    await tapControl('Subscribe to calendar');

    expect(listActivities(phone, 'openUrl')).toEqual(['webcal://calendar.example/centre.ics']);
  });

  test('offers to copy the address when no app handles the link', async () => {
    const phone = await launchEvents({ device: { canOpenUrls: false } });

    await tapControl('Subscribe to calendar');
    await tapControl('Copy address');

    expect(listActivities(phone, 'copyText')).toEqual([CALENDAR_URL]);
  });
});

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
    const button = screen.getByRole('button', { name: 'Add this event' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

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

test('useUpcomingEvents does not re-render on a clock tick that ends no event', async () => {
  const application = await startApplication(await createCalendarPhone());
  const { content, events, environment } = application.stores;
  await content.getState().refreshContent();
  await events.getState().refreshEvents();
  const hookSpy = jest.fn(useUpcomingEvents);
  const { result } = renderHook(hookSpy, {
    wrapper: ({ children }) => (
      <ApplicationContext value={application}>{children}</ApplicationContext>
    ),
  });

  await advanceTime(120_000);
  await act(async () => environment.getState().refreshEnvironment());

  expect(result.current).toHaveLength(1);
  expect(hookSpy).toHaveBeenCalledTimes(1);
});
