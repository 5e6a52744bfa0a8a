import { screen } from '@testing-library/react-native';
import { launchApp, tapControl } from '@tests/support/app-driver';

test.each([
  'Help now',
  'Resources',
  'Offices',
  'Parcels',
  'Events',
  'Contact',
  'Settings',
  'About',
])('More leads to %s', async (title) => {
  await launchApp({ url: '/more' });

  await tapControl(new RegExp(`^${title}`));

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('About shows the version of the app', async () => {
  const phone = await launchApp({ url: '/about' });

  expect(screen.getByText(`Version ${phone.adapters.appVersion}`)).toBeVisible();
});

test('About leads to the reason for each permission', async () => {
  await launchApp({ url: '/about' });

  await tapControl('Privacy and permissions');

  expect(screen.getByText('What Porchlight may ask for')).toBeVisible();
});
