import { screen } from '@testing-library/react-native';
import { launchApp, tapControl } from '@tests/support/app-driver';
import { buildFeed } from '@tests/support/build-feed';
import { listActivities } from '@tests/support/test-phone';

test.each([
  ['Call 911', 'tel:911'],
  ['Call 9-8-8', 'tel:988'],
  ['Text 9-8-8', 'sms:988'],
  ['Call 1-800-866-4546', 'tel:+18008664546'],
  ['From abroad: 1-613-995-5234', 'tel:+16139955234'],
  ['Call 1-800-268-7708', 'tel:+18002687708'],
  ['Call 1-800-668-6868', 'tel:+18006686868'],
  ['Text CONNECT to 686868', 'sms:686868?&body=CONNECT'],
  ['Call 1-844-750-1648', 'tel:+18447501648'],
])('"%s" opens %s offline, with no stored feed', async (label, expectedUrl) => {
  const phone = await launchApp({
    url: '/help',
    feed: buildFeed(),
    device: { connectionType: 'offline' },
  });

  await tapControl(label);

  expect(listActivities(phone, 'openUrl')).toEqual([expectedUrl]);
});

test('the help lines of a feed replace all but 911 and 9-8-8', async () => {
  const helpLines = [
    { id: 'duty', name: 'Duty worker', description: 'For families.', phone: '613-555-0100' },
  ];

  await launchApp({ url: '/help', feed: buildFeed({ helpLines }) });

  expect(
    screen.getAllByRole('button', { name: /^Call/ }).map(({ props }) => props.accessibilityHint),
  ).toEqual(['Emergency', '9-8-8 Suicide Crisis Helpline', 'Duty worker']);
});

test('a feed without help lines falls back to the localized bundled ones', async () => {
  await launchApp({ url: '/help', feed: buildFeed(), device: { languageCodes: ['fr'] } });

  expect(screen.getByText('Ligne d’information pour les familles')).toBeVisible();
});

test('a device that cannot dial offers to copy the number', async () => {
  const phone = await launchApp({ url: '/help', device: { canOpenUrls: false } });
  await tapControl('Call 1-800-866-4546');

  await tapControl('Copy number');

  expect(listActivities(phone, 'copyText')).toEqual(['1-800-866-4546']);
});

test('a device that cannot text shows the keyword', async () => {
  await launchApp({ url: '/help', device: { canOpenUrls: false } });

  await tapControl('Text CONNECT to 686868');

  expect(screen.getByText('Text CONNECT to this number from another phone.')).toBeVisible();
});
