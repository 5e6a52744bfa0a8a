import { screen } from '@testing-library/react-native';
import { launchApp, tapControl } from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';

test('the next unread tip opens from Home', async () => {
  await launchApp({ feed: buildFeed({ tips: [buildTip()] }) });

  await tapControl(/New tip · 1 unread/);

  expect(screen.getByText('A body.')).toBeVisible();
});

test('an overdue item opens its checklist', async () => {
  await launchApp({ recordScale: 1 });

  await tapControl(/Overdue/);

  expect(screen.getByLabelText('Add an item')).toBeVisible();
});

test('a near mailing deadline is listed', async () => {
  await launchApp({
    feed: buildFeed({ mailingDeadlines: [{ id: 'spring', title: 'Spring', date: '2025-04-08' }] }),
  });

  expect(screen.getByText('Mail by April 8')).toBeVisible();
});

test('the next milestone says how near it is', async () => {
  await launchApp({ deployment: { returnDay: 33 } });

  expect(screen.getByText('Milestone in 3 days · April 4')).toBeVisible();
});

test('the section is absent when it has no entry', async () => {
  await launchApp({ deployment: null, feed: buildFeed() });

  expect(screen.queryByText('Up next')).toBeNull();
});
