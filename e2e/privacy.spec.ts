import { expect, test } from '@playwright/test';

import { APP_PORT, FEED_PORT } from '../dev/ports';
import { launchApp, pickDateTime, tapControl } from './support/app';

const MARKER = 'zq7marker';
const POSITION = { latitude: 44.67123, longitude: -63.57729 };
const USER_DATA_PATTERN = /zq7marker|2031-|44\.67|63\.57|[\da-f]{8}(-[\da-f]{4}){3}/i;

async function tapControls(page, names) {
  for (const name of names) await tapControl(page, name);
}

async function typeMarker(page, name) {
  await page.getByRole('textbox', { name, exact: true }).fill(MARKER);
}

async function visitOnboardingAndClock(page) {
  await tapControls(page, ['Get started', 'Continue']);
  await pickDateTime(page, 'Start date', '2031-03-17');
  await pickDateTime(page, 'Return date', '2031-09-23');
  await tapControls(page, ['Save', 'Clock settings']);
  await typeMarker(page, 'Title');
  await tapControls(page, ['Save', 'Search']);
  await typeMarker(page, 'Search Porchlight');
  await tapControl(page, 'Back');
}

async function visitTipsAndChecklists(page) {
  await tapControls(page, [/New tip/, 'Bookmark this tip', 'Back', /^Tips/, 'Bookmarks', 'Back']);
  await tapControl(page, 'Checklists', 'tab');
  await page.getByRole('button', { name: 'New checklist' }).first().tap();
  await tapControls(page, [/^Pre-deployment essentials/, 'Back', /^Blank checklist/]);
  await typeMarker(page, 'Name');
  await tapControl(page, 'Create checklist');
  await typeMarker(page, 'Add an item');
  await tapControls(page, ['Add', `Edit ${MARKER}`]);
  await typeMarker(page, 'Note');
  await tapControls(page, ['Save', 'More actions', 'Rename', 'Back', 'Back']);
}

async function visitSupportScreens(page) {
  await tapControl(page, 'More', 'tab');
  await tapControls(page, [/^Resources/, /^Family workbook/, 'Zoom in', 'Back']);
  await tapControls(page, [/^Centre programs/, 'Back', 'Back']);
  await tapControls(page, [
    /^Offices/,
    'Use my location',
    /^Harbour Sample Centre, Nearest/,
    'Back',
    'Back',
  ]);
  await tapControls(page, [/^Parcels/, 'Log a parcel']);
  await typeMarker(page, 'Contents');
  await tapControl(page, 'Save');
  await tapControls(page, [
    /^Mark as received/,
    'Back',
    /^Events/,
    /^Parcel packing afternoon/,
    'Add this event',
    'Back',
    'Back',
  ]);
  await tapControl(page, /^Contact/);
  await typeMarker(page, 'Message');
  await tapControls(page, ['Send with mail app', 'Keep draft', 'Back', /^Help now/, 'Back']);
  await tapControls(page, [/^About/, 'Privacy and permissions', 'Back', 'Back', /^Settings/]);
  await tapControl(page, /^Notifications/, 'switch');
  await tapControl(page, /^Refresh content/);
  await page.getByText('You’re up to date').waitFor();
}

/** Uses every screen as a new user, and returns the network requests of the whole visit. */
async function recordRequests(page) {
  const requests = [];
  page.context().on('request', (request) => requests.push(request));
  await launchApp(page, { isFreshInstall: true, device: { position: POSITION } });
  await visitOnboardingAndClock(page);
  await visitTipsAndChecklists(page);
  await visitSupportScreens(page);
  return requests.filter((request) => request.url().startsWith('http'));
}

test('using every screen contacts only the app and the feed server', async ({ page }) => {
  const requests = await recordRequests(page);

  const hosts = new Set(requests.map((request) => new URL(request.url()).host));
  expect(hosts).toEqual(new Set([`localhost:${APP_PORT}`, `localhost:${FEED_PORT}`]));
});

test('no request carries typed text, a date, a position or an id', async ({ page }) => {
  const requests = await recordRequests(page);

  // A browser adds the page's URL as Referer. A phone sends none.
  const payloads = requests.map((request) =>
    JSON.stringify([request.url(), { ...request.headers(), referer: '' }, request.postData()]),
  );
  expect(payloads.filter((payload) => USER_DATA_PATTERN.test(payload))).toEqual([]);
});
