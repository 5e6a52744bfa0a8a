import { screen } from '@testing-library/react-native';
import { changeDevice, restartApp, resumeApp, tapControl } from '@tests/support/app-driver';
import { buildFeed, FEED_URL } from '@tests/support/build-feed';

import { launchWithRecords } from './stress-driver';

const NEWER_FEED = JSON.stringify(buildFeed({ version: 2 }));
const STALE_TIME = '2025-04-03T12:00';

test.each([
  ['a timeout', new Error('timeout of 15000ms exceeded')],
  ['an empty body', ''],
  ['a captive portal page', '<html><body>Sign in to Wi-Fi</body></html>'],
  ['a truncated feed', NEWER_FEED.slice(0, -1)],
  ['JSON that is not a feed', '{"version":2}'],
])('%s keeps the stored tips across a restart, with the banner', async (_description, response) => {
  const phone = await launchWithRecords('/tips');
  phone.adapters.httpClient.setResponse(FEED_URL, response);
  await resumeApp(phone, STALE_TIME);

  await restartApp(phone, '/tips');

  expect(screen.getByText('Showing saved content')).toBeVisible();
  expect(screen.getByText('First tip')).toBeVisible();
});

test('a feed that cannot be stored keeps the stored tips, with the banner', async () => {
  const phone = await launchWithRecords('/tips');
  phone.adapters.httpClient.setResponse(FEED_URL, NEWER_FEED);
  await changeDevice(phone, { isStorageFull: true });

  await resumeApp(phone, STALE_TIME);

  expect(screen.getByText('Showing saved content')).toBeVisible();
  expect(screen.getByText('First tip')).toBeVisible();
});

test('"Save all for offline" without a connection tells the user and saves no file', async () => {
  const phone = await launchWithRecords('/resources');
  await changeDevice(phone, { connectionType: 'offline' });

  await tapControl(/^Save all for offline/);

  expect(screen.getByText('Download failed – try again')).toBeVisible();
  expect(phone.adapters.pdfFiles.files.size).toBe(0);
});
