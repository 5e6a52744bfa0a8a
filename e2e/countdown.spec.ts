import { expect, test } from '@playwright/test';

import { createI18n } from '../src/bootstrap/create-i18n';
import { changeDevice, launchApp, pickDateTime, tapControl } from './support/app';
import { saveBackgroundPhoto } from './support/background-photo';

function getClockSettings(instant) {
  return { clockOffsetMs: Date.parse(instant) - Date.now() };
}

test('the clock mode survives a reload', async ({ page }) => {
  await launchApp(page, { deployment: { clockMode: 'dhm' } });
  const weeksClock = page.getByRole('button', { name: /12 weeks, 3 days/ });
  await tapControl(page, /^Until Sam is home/);
  await weeksClock.waitFor();

  await page.reload();

  await expect(weeksClock).toBeVisible();
});

test('the background photo survives a reload', async ({ page }) => {
  await launchApp(page, { url: '/clock-settings' });
  await saveBackgroundPhoto(page, createI18n('en').t);

  await page.reload();

  await expect(page.getByTestId('clock-photo').locator('img')).toBeVisible();
});

test.describe('in French', () => {
  test.use({ locale: 'fr-CA' });

  test('the countdown follows a return date that moves twice, once after it has passed', async ({
    page,
  }) => {
    await launchApp(page, { isFreshInstall: true, device: getClockSettings('2027-03-01T17:00Z') });
    await tapControl(page, 'Commencer');
    await tapControl(page, 'Continuer');
    await pickDateTime(page, 'Date de départ', '2027-01-10');
    await pickDateTime(page, 'Date de retour', '2027-06-01');
    await tapControl(page, 'Enregistrer');
    await expect(page.getByRole('button', { name: /92 jours restants/ })).toBeVisible();

    await tapControl(page, 'Réglages du décompte');
    await pickDateTime(page, 'Date de retour', '2027-06-15');
    await tapControl(page, 'Enregistrer');
    await expect(page.getByRole('button', { name: /106 jours restants/ })).toBeVisible();

    await changeDevice(page, getClockSettings('2027-06-17T16:00Z'));
    await tapControl(page, 'Pas encore de retour?');
    await pickDateTime(page, 'Date de retour', '2027-06-28');
    await tapControl(page, 'Enregistrer');
    await expect(page.getByRole('button', { name: /11 jours restants/ })).toBeVisible();
  });
});
