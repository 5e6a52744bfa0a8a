import type { Page } from '@playwright/test';

import { DEVICE_STORAGE_KEY, SAMPLE_DATA_STORAGE_KEY } from '../../dev/browser/storage-keys';
import type { DeviceActivity, DeviceSettings } from '../../dev/fakes/simulated-device';
import type { SampleDataOptions } from '../../dev/sample-data/insert-sample-data';
import { buildFeed } from '../../tests/support/build-feed';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export type LaunchOptions = SampleDataOptions & {
  url?: string;
  /** Starts with an empty database, before onboarding. */
  isFreshInstall?: boolean;
  device?: Partial<DeviceSettings>;
};

/** Opens the app at `url`. The data and the device settings survive `page.reload()`. */
export async function launchApp(
  page: Page,
  { url = '/', isFreshInstall = false, device = {}, ...sampleData }: LaunchOptions = {},
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const storageEntries = { [DEVICE_STORAGE_KEY]: JSON.stringify(device) };
  if (!isFreshInstall) storageEntries[SAMPLE_DATA_STORAGE_KEY] = JSON.stringify(sampleData);
  await page.addInitScript((entries) => {
    if (window === window.top && localStorage.length === 0) Object.assign(localStorage, entries);
  }, storageEntries);

  // Against `npm run dev`, Fast Refresh would reload the page when a file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

  // The feeds move rows when they arrive, which would make an early tap miss.
  const canFetchFeeds =
    device.hasFeedUrl !== false &&
    device.connectionType !== 'offline' &&
    !device.serverScenario &&
    !device.isStorageFull;
  await Promise.all([
    canFetchFeeds && page.waitForResponse('**/*.ics', { timeout: 0 }),
    page.goto(url),
  ]);
  await page.getByRole('main').getByRole('button').first().waitFor();
}

/** Applies `settings` while the app is in the background, then brings it to the foreground. */
export async function changeDevice(page: Page, settings: Partial<DeviceSettings>) {
  await page.evaluate((changes) => {
    window.simulatedDevice.setState(({ resumeCount }) => ({
      ...changes,
      resumeCount: resumeCount + 1,
    }));
  }, settings);
}

/** Connects an app that was launched offline to a feed with no items and no calendar. */
export async function connectToEmptyFeed(page: Page) {
  await page.route('**/content.json*', (route) => route.fulfill({ json: buildFeed() }));
  await changeDevice(page, { connectionType: 'wifi' });
}

/** Answers later requests for the feed with the result of `editFeed`, at a higher version. */
export async function serveNewerFeed(page: Page, editFeed) {
  await page.route('**/content.json*', async (route) => {
    const response = await route.fetch();
    const feed = await response.json();
    await route.fulfill({ response, json: { ...editFeed(feed), version: feed.version + 1 } });
  });
}

/** Returns the details of what the app handed to the operating system, oldest first. */
export async function listActivities(page: Page, kind: DeviceActivity['kind']) {
  const activities = await page.evaluate(() => window.simulatedDevice.getState().activities);
  return activities.filter((activity) => activity.kind === kind).map(({ detail }) => detail);
}

/** A string `name` must match the whole accessible name. */
export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).tap();
}

/** Picks `value` (`YYYY-MM-DD` or `HH:mm`) in the date or time input named `label`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await tapControl(page, new RegExp(`^${label},`));
  await page.getByRole('dialog').getByLabel(label).fill(value);
  await tapControl(page, /^(Done|Terminé)$/);
  await page.locator('[role=dialog]').waitFor({ state: 'detached' });
}
