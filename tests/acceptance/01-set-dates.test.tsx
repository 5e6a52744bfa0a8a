import { screen } from '@testing-library/react-native';
import { launchApp, pickDate, tapControl } from '@tests/support/app-driver';

async function completeOnboarding(now) {
  await launchApp({ isFreshInstall: true, now });
  await tapControl('Get started');
  await tapControl('Continue');
  await pickDate('Start date', '2025-01-10');
  await pickDate('Return date', '2025-07-10');
  await tapControl('Save');
}

test('Home counts the days to the return date', async () => {
  await completeOnboarding('2025-04-01T12:00');

  expect(screen.getByRole('button', { name: /100 days to go/ })).toBeVisible();
});

test('Home names the stage', async () => {
  await completeOnboarding('2025-04-01T12:00');

  expect(screen.getByText('Mid-deployment')).toBeVisible();
});

test('Home shows the elapsed share on the progress bar', async () => {
  await completeOnboarding('2025-04-01T12:00');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 44 });
});

test('the same dates entered today show a finished deployment', async () => {
  await completeOnboarding(new Date().toISOString());

  expect(screen.getByText('Post-deployment')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});
