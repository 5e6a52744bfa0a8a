import { screen } from '@testing-library/react-native';
import { changeDevice, launchApp, restartApp, typeText } from '@tests/support/app-driver';
import { buildTip } from '@tests/support/build-feed';
import { OFFICE_FEED } from '@tests/support/build-office';

const BANNER_MESSAGE = 'Showing saved content';
const feed = { ...OFFICE_FEED, tips: [buildTip({ title: 'Quiet calls' })] };

async function restartOffline(url: string) {
  const phone = await launchApp({ feed });
  await changeDevice(phone, { connectionType: 'offline' });
  await restartApp(phone, url);
  return phone;
}

test.each([
  ['/tips', 'Quiet calls'],
  ['/offices', 'Harbour Centre'],
])('%s shows the cached content with the banner after an offline start', async (url, title) => {
  await restartOffline(url);

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(BANNER_MESSAGE)).toBeVisible();
});

test('the banner disappears on reconnection', async () => {
  const phone = await restartOffline('/offices');

  await changeDevice(phone, { connectionType: 'wifi' });

  expect(screen.queryByText(BANNER_MESSAGE)).toBeNull();
});

test('an offline first launch finds the nearest starter office to a postal area', async () => {
  await launchApp({ feed, url: '/offices', device: { connectionType: 'offline' } });

  await typeText('Postal code', 'K7L');

  expect(screen.getByRole('button', { name: /^Kingston MFRC, Nearest, about/ })).toBeVisible();
});
