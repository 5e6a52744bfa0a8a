import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, tapControl, typeText } from '@tests/support/app-driver';
import { buildFeed } from '@tests/support/build-feed';
import { listActivities } from '@tests/support/test-phone';

const MESSAGE = 'Thanks & bye';

async function sendWithoutMailAccount(device = {}) {
  const phone = await launchApp({
    url: '/contact',
    feed: buildFeed(),
    device: { hasMailAccount: false, ...device },
  });
  await typeText('Message', MESSAGE);
  await tapControl('Send with mail app');
  return phone;
}

test('sending without a mail account shows the message', async () => {
  await sendWithoutMailAccount();

  expect(screen.getByText('No mail app available')).toBeVisible();
});

test.each([
  ['Copy address', 'hello@centre.example'],
  ['Copy message', MESSAGE],
])('"%s" copies "%s"', async (label, expectedText) => {
  const phone = await sendWithoutMailAccount();

  await tapControl(label);

  expect(listActivities(phone, 'copyText')).toEqual([expectedText]);
});

test('another mail app receives the message as a mailto URL', async () => {
  const phone = await sendWithoutMailAccount();

  await tapControl('Try another mail app');

  expect(listActivities(phone, 'openUrl')).toEqual([
    'mailto:hello@centre.example?subject=Question%20%28Porchlight%29&body=Thanks%20%26%20bye',
  ]);
});

test('an unhandled mailto URL is reported', async () => {
  await sendWithoutMailAccount({ canOpenUrls: false });

  await tapControl('Try another mail app');

  expect(screen.getByText('No other mail app opened – copy the address instead')).toBeVisible();
});

test('the draft is kept', async () => {
  const phone = await sendWithoutMailAccount();

  await restartApp(phone, '/contact');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});
