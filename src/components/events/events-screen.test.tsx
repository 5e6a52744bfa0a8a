import { act, renderHook, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  restartApp,
  resumeApp,
  tapControl,
} from '@tests/support/app-driver';
import { buildCalendar, buildEvent } from '@tests/support/build-calendar';
import { buildFeed } from '@tests/support/build-feed';
import {
  CALENDAR_URL,
  TIME_LINES,
  buildPotluck,
  createCalendarPhone,
  launchEvents,
} from '@tests/support/event-fixture';
import { listActivities, startApplication } from '@tests/support/test-phone';

import { ApplicationContext } from '@/hooks/use-application';
import { useUpcomingEvents } from '@/hooks/use-upcoming-events';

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
