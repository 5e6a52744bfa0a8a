import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, tapControl } from '@tests/support/app-driver';

const CLOCK = /^Until Sam is home/;

test.each([
  ['days', /87 days, 00 hours, 00 minutes/],
  ['dhm', /12 weeks, 3 days/],
  ['weeksDays', /51\.9% complete/],
  ['percent', /94 days since start/],
  ['sinceStart', /87 days to go/],
])('a tap on the clock in %s mode shows %s', async (clockMode, expectedReading) => {
  await launchApp({ deployment: { clockMode } });

  await tapControl(CLOCK);

  expect(screen.getByRole('button', { name: expectedReading })).toBeVisible();
});

test('the last mode persists after a restart', async () => {
  const phone = await launchApp();
  await tapControl(CLOCK);
  await tapControl(CLOCK);

  await restartApp(phone);

  expect(screen.getByRole('button', { name: /12 weeks, 3 days/ })).toBeVisible();
});
