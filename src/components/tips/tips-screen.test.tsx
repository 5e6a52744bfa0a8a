import { act, screen } from '@testing-library/react-native';
import {
  changeDevice,
  launchApp,
  restartApp,
  resumeApp,
  tapControl,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { buildFeed, buildTip, FEED_URL } from '@tests/support/build-feed';
import { listActivities } from '@tests/support/test-phone';

const tips = [
  buildTip({ id: 'calls', title: 'Quiet calls', body: 'Call 613-555-0100 today.' }),
  buildTip({ id: 'children', title: 'Children and time', order: 2 }),
  buildTip({ id: 'home', title: 'First day home', stage: 'reunion' }),
];

function openTips(options = {}) {
  return launchApp({ url: '/tips', feed: buildFeed({ tips }), ...options });
}

function publishNewTip(phone) {
  const feed = buildFeed({ version: 2, tips: [buildTip({ id: 'new', title: 'New tip' })] });
  phone.adapters.httpClient.setResponse(FEED_URL, JSON.stringify(feed));
}

test('the selector starts at the current stage', async () => {
  await openTips();

  expect(screen.getByRole('radio', { name: 'Mid-deployment' })).toBeChecked();
});

test('selecting a stage lists its tips', async () => {
  await openTips();

  await tapControl('Reunion', 'radio');

  expect(screen.getByText('First day home')).toBeVisible();
});

test('"Read next" marks the next tip read too', async () => {
  await openTips();

  await tapControl(/^Quiet calls/);
  await tapControl(/^Children and time/);
  await tapControl('Back');

  expect(screen.getByRole('progressbar', { name: '2 of 2 read' })).toBeVisible();
});

test('a bookmark is listed after a restart', async () => {
  const phone = await openTips();
  await tapControl(/^Quiet calls/);
  await tapControl('Bookmark this tip');

  await restartApp(phone, '/bookmarks');

  expect(screen.getByRole('button', { name: /^Quiet calls, bookmarked/ })).toBeVisible();
});

test('a bookmark that cannot be stored is reported', async () => {
  const phone = await openTips();
  await tapControl(/^Quiet calls/);
  await changeDevice(phone, { isStorageFull: true });

  await tapControl('Bookmark this tip');

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
});

test('a read mark that cannot be stored is reported', async () => {
  await changeDevice(await openTips(), { isStorageFull: true });

  await tapControl(/^Quiet calls/);

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
});

test('a phone number in a tip dials', async () => {
  const phone = await openTips();
  await tapControl(/^Quiet calls/);

  await tapControl('613-555-0100', 'link');

  expect(listActivities(phone, 'openUrl')).toEqual([expect.stringMatching(/^tel:.*6135550100$/)]);
});

test('a link to a removed tip shows the not-found screen', async () => {
  await openTips({ url: '/tips/removed' });

  expect(screen.getByText('We can’t find that page')).toBeVisible();
});

test('pulling down fetches new tips', async () => {
  publishNewTip(await openTips());

  await act(async () => screen.getByTestId('tip-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('New tip')).toBeVisible();
});

test('a tip that arrives on resume raises the Home dot', async () => {
  const phone = await launchApp({ feed: buildFeed() });
  publishNewTip(phone);

  await resumeApp(phone, '2025-04-03T12:00');

  expect(screen.getByLabelText('Tips, 1 unread')).toBeVisible();
});

test('reconnecting fetches the feed', async () => {
  const phone = await openTips({ device: { connectionType: 'offline' } });

  await changeDevice(phone, { connectionType: 'wifi' });

  expect(screen.getByText('Quiet calls')).toBeVisible();
});

test('a failed refresh shows the banner while online', async () => {
  await openTips({ feed: { version: 'invalid' } });

  expect(screen.getByText('Showing saved content')).toBeVisible();
});
