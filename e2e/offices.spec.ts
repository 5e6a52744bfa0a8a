import { expect, test } from '@playwright/test';

import { launchApp, listActivities, tapControl } from './support/app';

/** Waits for the dev feed, whose arrival would reset a selection. */
async function launchOffices(page) {
  await launchApp(page, { url: '/offices' });
  await page.getByText('Harbour Sample Centre').waitFor();
}

test('a rural postal code leads to a phone number with location denied', async ({ page }) => {
  await launchApp(page, { device: { locationResult: 'denied' } });
  await tapControl(page, 'Offices');
  await tapControl(page, 'Use my location');
  await expect(page.getByRole('textbox', { name: 'Postal code' })).toBeFocused();

  await page.keyboard.type('r0j 1h0');
  await tapControl(page, /^Shilo MFRC, Nearest/);
  await tapControl(page, /204-765-3000 ext\. 3352/);

  await expect
    .poll(() => listActivities(page, 'openUrl'))
    .toEqual([expect.stringMatching(/^tel:.*2047653000,3352$/)]);
});

test('a tap on a marker brings its office into view', async ({ page }) => {
  await launchOffices(page);

  await page.getByTestId('marker-yellowknife').tap();

  await expect(page.getByRole('button', { name: /^Directions to North of 60/ })).toBeInViewport();
});

test('a tap on a row brings its marker into view', async ({ page }) => {
  await launchOffices(page);
  await tapControl(page, 'Use my location');
  await expect(page.getByTestId('marker-valcartier')).not.toBeInViewport();

  await tapControl(page, /^Valcartier MFRC/);
  await tapControl(page, 'Back');
  await page.getByRole('img', { name: /Valcartier MFRC highlighted/ }).scrollIntoViewIfNeeded();

  await expect(page.getByTestId('marker-valcartier')).toBeInViewport();
});
