import { screen } from '@testing-library/react-native';
import { selectTab, launchApp, tapControl } from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';

const feed = buildFeed({
  tips: [
    buildTip({ id: 'calls', title: 'Quiet calls' }),
    buildTip({ id: 'children', title: 'Children and time' }),
    buildTip({ id: 'reunion', title: 'First day home', stage: 'reunion' }),
  ],
});

test('the Tips icon is marked while the stage has unread tips', async () => {
  await launchApp({ feed });

  expect(screen.getByLabelText('Tips, 2 unread')).toBeVisible();
});

test('the mark disappears once every tip of the stage has been opened', async () => {
  await launchApp({ feed, url: '/tips' });

  await tapControl(/^Quiet calls/);
  await tapControl('Back');
  await tapControl(/^Children and time/);
  await tapControl('Back');
  await selectTab('Home');

  expect(screen.getByLabelText('Tips')).toBeVisible();
});
