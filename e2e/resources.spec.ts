import { expect, test } from '@playwright/test';

import { changeDevice, launchApp, tapControl } from './support/app';

async function saveWorkbook(page) {
  await launchApp(page, { url: '/resources' });
  await tapControl(page, /^Family workbook/);
  await page.getByText('Page 1 of 4').waitFor();
  await tapControl(page, 'Back');
}

test('a downloaded PDF opens after a reload, with the network off', async ({ page, context }) => {
  await saveWorkbook(page);
  await page.reload();
  await page.getByText('Saved', { exact: true }).waitFor();

  await context.setOffline(true);
  await expect(page.getByText('Showing saved content').last()).toBeVisible();
  await tapControl(page, /^Family workbook.*Saved$/);

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('the page number follows the scroll position', async ({ page }) => {
  await launchApp(page, { url: '/pdf?id=sample-workbook' });

  await page.getByRole('img', { name: 'Page 4' }).scrollIntoViewIfNeeded();

  await expect(page.getByText('Page 4 of 4')).toBeVisible();
});

for (const serverScenario of ['signInPage', 'truncated'] as const) {
  test(`a download fails in the server scenario ${serverScenario}`, async ({ page }) => {
    await launchApp(page, { url: '/resources' });
    await page.getByText('0 of 3 PDFs saved').waitFor();
    await changeDevice(page, { serverScenario });

    await tapControl(page, /^Family workbook/);

    await expect(page.getByRole('button', { name: /^Family workbook.*Not saved/ })).toBeVisible();
  });
}

test('the in-app browser follows a link and returns to the previous page', async ({ page }) => {
  await launchApp(page, { url: '/resources' });
  await tapControl(page, /^Centre programs/);
  const frame = page.frameLocator('iframe');
  await frame.getByRole('link', { name: 'Opening hours' }).tap();
  await frame.getByRole('heading', { name: 'Opening hours' }).waitFor();

  await tapControl(page, 'Previous page');

  await expect(frame.getByRole('heading', { name: 'This season' })).toBeVisible();
});

test('a PDF link in a web page opens in the viewer', async ({ page }) => {
  await launchApp(page, { url: '/resources' });
  await tapControl(page, /^Centre programs/);

  await page.frameLocator('iframe').getByRole('link', { name: 'Program calendar' }).tap();

  await expect(page.getByText('Page 1 of 4')).toBeVisible();
});
