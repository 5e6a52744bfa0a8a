import { screen } from '@testing-library/react-native';
import { launchApp, pickDate, restartApp, tapControl } from '@tests/support/app-driver';

async function saveReturnBeforeStart() {
  const phone = await launchApp({
    url: '/clock-settings',
    deployment: { startDay: -10, returnDay: 50 },
  });
  await pickDate('Return date', '2025-01-01');
  await tapControl('Save');
  return phone;
}

test('a return before the start shows the error', async () => {
  await saveReturnBeforeStart();

  expect(screen.getByText('Return must be after start')).toBeVisible();
});

test('a return before the start is not saved', async () => {
  const phone = await saveReturnBeforeStart();

  await restartApp(phone);

  expect(screen.getByRole('button', { name: /50 days to go/ })).toBeVisible();
});
