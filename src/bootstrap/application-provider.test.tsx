import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  launchApp,
  launchAppOn,
  restartApp,
  tapControl,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { buildFeed, FEED_URL } from '@tests/support/build-feed';
import { createTestPhone } from '@tests/support/test-phone';

test('Home appears while the feed request is pending', async () => {
  const phone = await createTestPhone({ feed: buildFeed() });
  phone.adapters.httpClient.setResponse(FEED_URL, new Promise(() => undefined));

  await launchAppOn(phone);

  expect(screen.getByText('Until Sam is home')).toBeVisible();
});

test('retrying a failed startup opens the stored data', async () => {
  const phone = await launchApp({ device: { isStorageFull: true } });
  await changeDevice(phone, { isStorageFull: false });

  await tapControl('Try again');

  expect(screen.getByText('Until Sam is home')).toBeVisible();
});

test('a screen that throws shows the error boundary', async () => {
  const phone = await createTestPhone();
  phone.adapters.DateTimePicker = () => {
    throw new Error('Simulated render failure');
  };
  // React reports a caught render error on the console.
  const printError = jest.spyOn(console, 'error').mockImplementation();

  await launchAppOn(phone, '/clock-settings');

  printError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('an unknown link leads back to Home', async () => {
  await launchApp({ url: '/unknown' });

  await tapControl('Go to Home');

  expect(screen.getByText('Until Sam is home')).toBeVisible();
});

describe('onboarding', () => {
  test('comes before a deep link', async () => {
    await launchApp({ isFreshInstall: true, url: '/bookmarks' });

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  });

  test('does not return after Skip', async () => {
    const phone = await launchApp({ isFreshInstall: true });
    await tapControl('Skip');

    await restartApp(phone);

    expect(screen.getByText('Set your dates')).toBeVisible();
  });

  test('stores the role without dates', async () => {
    await launchApp({ isFreshInstall: true, url: '/onboarding/role' });
    await tapControl(/Deploying member/, 'radio');
    await tapControl('Continue');
    await tapControl('Save');

    await tapControl(/Set your dates/);

    expect(screen.getByRole('radio', { name: 'Deploying member' })).toBeChecked();
  });

  test.each(['Save', 'Skip'])('reports a failed write on %s', async (buttonName) => {
    const phone = await launchApp({ isFreshInstall: true, url: '/onboarding/dates' });
    await changeDevice(phone, { isStorageFull: true });

    await tapControl(buttonName);

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  });
});
