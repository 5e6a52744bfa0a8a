import { expect, test } from '@playwright/test';

import { launchApp, pickDateTime, tapControl } from './support/app';

const LIGHT_FOREGROUND = 'rgb(22, 32, 28)';
const DARK_FOREGROUND = 'rgb(237, 240, 236)';

test('the dark appearance overrides a light phone', async ({ page }) => {
  await launchApp(page, { url: '/settings' });

  await tapControl(page, 'Dark', 'radio');

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_FOREGROUND);
});

test('the chosen appearance survives a reload', async ({ page }) => {
  await launchApp(page, { url: '/settings' });
  await tapControl(page, 'Dark', 'radio');
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_FOREGROUND);
});

test('the phone appearance follows the system again', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await launchApp(page, { url: '/settings', preferences: { appearance: 'light' } });
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', LIGHT_FOREGROUND);

  await page
    .getByRole('radiogroup', { name: 'Appearance' })
    .getByRole('radio', { name: 'Phone' })
    .tap();

  await expect(title).toHaveCSS('color', DARK_FOREGROUND);
});

test('the reminder settings survive a reload', async ({ page }) => {
  await launchApp(page, { url: '/settings' });
  const timeInput = page.getByRole('button', { name: /^Reminder time/ });

  await tapControl(page, /^Notifications/, 'switch');
  await pickDateTime(page, 'Reminder time', '07:30');
  await expect(timeInput).toContainText('7:30');
  await page.reload();

  await expect(page.getByRole('switch')).toBeChecked();
  await expect(timeInput).toContainText('7:30');
});

test('an erasure survives a reload', async ({ page }) => {
  await launchApp(page, { url: '/settings', recordScale: 1 });

  await tapControl(page, 'Erase all my data');
  await tapControl(page, 'Erase everything');
  await page.getByRole('button', { name: 'Get started' }).waitFor();
  await page.reload();
  await tapControl(page, 'Skip');

  await expect(page.getByText('Set your dates')).toBeVisible();
});
