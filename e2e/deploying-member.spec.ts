import { expect, test } from '@playwright/test';

import { launchApp, pickDateTime, tapControl } from './support/app';

async function prepareForDeparture(page) {
  await launchApp(page, {
    isFreshInstall: true,
    device: { clockOffsetMs: Date.parse('2027-03-01T17:00Z') - Date.now() },
  });
  await tapControl(page, 'Get started');
  await tapControl(page, /^Deploying member/, 'radio');
  await tapControl(page, 'Continue');
  await pickDateTime(page, 'Start date', '2027-03-10');
  await pickDateTime(page, 'Return date', '2027-09-10');
  await tapControl(page, 'Save');

  await tapControl(page, 'Resources');
  await tapControl(page, /^Save all for offline/);
  await page.getByText('3 of 3 PDFs saved').waitFor({ timeout: 90_000 });
  await tapControl(page, 'Back');

  await tapControl(page, 'Checklists', 'tab');
  await tapControl(page, /^Before you deploy/);
  await tapControl(page, 'Use this checklist');
  await page.getByRole('checkbox').first().waitFor();
}

test('a member who has prepared uses checklists, PDFs, tips and help lines offline', async ({
  page,
  context,
}) => {
  await prepareForDeparture(page);
  await page.reload();
  const firstItem = page.getByRole('checkbox').first();
  await firstItem.waitFor();
  await context.setOffline(true);

  await firstItem.tap();
  await expect(firstItem).toBeChecked();

  await tapControl(page, 'Back');
  await tapControl(page, 'Resources');
  await tapControl(page, /^Deployment handbook.*Saved$/);
  await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();

  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await tapControl(page, /New tip/);
  await expect(page.getByText('For the member', { exact: true })).toBeVisible();

  await tapControl(page, 'Back');
  await tapControl(page, 'Help now');
  await expect(page.getByRole('button', { name: /^From abroad/ })).toBeVisible();
});
