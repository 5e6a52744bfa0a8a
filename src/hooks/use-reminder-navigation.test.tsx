import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, launchAppOn, typeText } from '@tests/support/app-driver';
import { createTestPhone, type TestPhone } from '@tests/support/test-phone';
import { router } from 'expo-router';

import type { ReminderTarget } from '@/domain/reminder-plan';

async function tapReminder(phone: TestPhone, target: ReminderTarget) {
  await act(async () => phone.adapters.pushService.tapReminder(target));
  await advanceTime(0);
}

test.each([
  ['tips', '/', 'Tips'],
  ['checklists', '/more', 'Checklists'],
  ['checklists', '/settings', 'Checklists'],
] as const)('a %s reminder tapped on %s opens the %s tab', async (target, url, expectedTab) => {
  await tapReminder(await launchApp({ url }), target);

  expect(screen.getByRole('heading', { name: expectedTab })).toBeVisible();
  expect(router.canDismiss()).toBe(false);
});

test('a reminder that launches the app opens its tab', async () => {
  const phone = await createTestPhone();
  phone.adapters.pushService.tapReminder('tips');

  await launchAppOn(phone);

  expect(screen.getByRole('heading', { name: 'Tips' })).toBeVisible();
});

test('a reminder asks before it discards an edited form', async () => {
  const phone = await launchApp({ url: '/clock-settings' });
  await typeText('Title', 'Soon');

  await tapReminder(phone, 'tips');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
