import { resumeDevice } from '@dev/fakes/simulated-device';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  doubleTapControl,
  launchApp,
  pickTime,
  restartApp,
  resumeApp,
  tapControl,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { buildFeed, FEED_URL } from '@tests/support/build-feed';
import { listActivities, type TestPhoneOptions } from '@tests/support/test-phone';
import { router } from 'expo-router';

const launchSettings = (options?: TestPhoneOptions) => launchApp({ url: '/settings', ...options });
const toggleReminders = () => tapControl(/^Notifications/, 'switch');

describe('reminders', () => {
  test('are off, without a permission prompt, until turned on', async () => {
    const phone = await launchSettings();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(phone.adapters.pushService.calls).not.toContain('register');
  });

  test('are scheduled at the chosen time', async () => {
    const phone = await launchSettings();

    await toggleReminders();
    await pickTime('Reminder time', '07:30');

    expect(phone.adapters.pushService.dailyReminder).toMatchObject({ time: '07:30' });
  });

  test('are cancelled when turned off', async () => {
    const phone = await launchSettings({ preferences: { pushEnabled: true } });

    await toggleReminders();

    expect(phone.adapters.pushService).toMatchObject({ dailyReminder: null, datedReminders: [] });
  });

  test('register once on a double tap', async () => {
    const phone = await launchSettings();
    const register = jest.spyOn(phone.adapters.pushService, 'register');

    await doubleTapControl(/^Notifications/, 'switch');

    expect(register).toHaveBeenCalledTimes(1);
  });

  test('stay off when the permission is denied', async () => {
    await launchSettings({ device: { notificationPermission: 'denied' } });

    await toggleReminders();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('offer the system settings when the permission is denied', async () => {
    const phone = await launchSettings({ device: { notificationPermission: 'denied' } });
    await toggleReminders();

    await tapControl('Open settings');

    expect(listActivities(phone, 'openSettings')).toHaveLength(1);
  });

  test('show as off after the permission is revoked', async () => {
    const phone = await launchSettings({ preferences: { pushEnabled: true } });

    await act(async () => resumeDevice(phone.device, { notificationPermission: 'blocked' }));

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('stop offering the system settings once the permission is granted', async () => {
    const phone = await launchSettings({ device: { notificationPermission: 'blocked' } });
    await toggleReminders();

    await act(async () => resumeDevice(phone.device, { notificationPermission: 'granted' }));

    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });
});

test('a language applies at once', async () => {
  await launchSettings();

  await tapControl('Français', 'radio');

  expect(screen.getByText('Réglages')).toBeVisible();
});

test.each(['Français', 'Dark'])('the choice "%s" survives a restart', async (name) => {
  const phone = await launchSettings();

  await tapControl(name, 'radio');
  await restartApp(phone, '/settings');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test.each([
  [/^Notifications/, 'switch'],
  ['Français', 'radio'],
  ['Dark', 'radio'],
])('a failed write of %s is reported and changes nothing', async (name, role) => {
  await changeDevice(await launchSettings(), { isStorageFull: true });

  await tapControl(name, role);

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  expect(screen.getByRole(role, { name })).not.toBeChecked();
});

describe('a content refresh', () => {
  test.each([
    ['New content added', JSON.stringify(buildFeed({ version: 2 }))],
    ['You’re up to date', JSON.stringify(buildFeed())],
    [/^Couldn’t reach the centre/, new Error('status 500')],
  ])('reports "%s"', async (expectedMessage, response) => {
    const phone = await launchSettings({ feed: buildFeed() });
    phone.adapters.httpClient.setResponse(FEED_URL, response);

    await tapControl(/^Refresh content/);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('updates the time of the last check', async () => {
    await resumeApp(await launchSettings({ feed: buildFeed() }), '2025-04-01T15:30');

    await tapControl(/^Refresh content/);

    expect(screen.getByText('Last checked Apr 1 at 3:30 p.m.')).toBeVisible();
  });

  test('makes no request in a build without a feed', async () => {
    const phone = await launchSettings();

    await tapControl(/^Refresh content/);

    expect(phone.adapters.httpClient.requestedUrls).toEqual([]);
  });
});

test('a failure to open the system settings is reported', async () => {
  const { adapters } = await launchSettings({ device: { notificationPermission: 'denied' } });
  jest.spyOn(adapters.system, 'openSettings').mockRejectedValue(new Error('Injected failure'));
  await toggleReminders();

  await tapControl('Open settings');

  expect(screen.getByText('Couldn’t open your phone’s settings')).toBeVisible();
});

describe('an erasure in progress', () => {
  const ERASURE_DURATION_MS = 1000;

  async function startErasure(clearCache = () => Promise.resolve()) {
    const { adapters } = await launchSettings();
    jest.spyOn(adapters.officeMap, 'clearCache').mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, ERASURE_DURATION_MS));
      return clearCache();
    });
    await tapControl('Erase all my data');
    await tapControl('Erase everything');
  }

  test('blocks Back', async () => {
    await startErasure();

    await tapControl('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('ends on onboarding after a blocked Back', async () => {
    await startErasure();
    await tapControl('Back');

    await advanceTime(ERASURE_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  test('unblocks Back when it fails', async () => {
    await startErasure(() => Promise.reject(new Error('Injected failure')));
    await advanceTime(ERASURE_DURATION_MS);

    await tapControl('Back');

    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  });

  test('reports its failure on a screen that a deep link opened', async () => {
    await startErasure(() => Promise.reject(new Error('Injected failure')));
    await act(async () => router.navigate('/help'));

    await advanceTime(ERASURE_DURATION_MS);

    expect(screen.getByText('Couldn’t erase everything – try again')).toBeVisible();
  });
});
