import { expect, test } from '@playwright/test';

import { launchApp, tapControl } from './support/app';
import { swipeLeft } from './support/gestures';

test('a swipe deletes a parcel, and undo restores it', async ({ page }) => {
  await launchApp(page, { url: '/parcels', recordScale: 1 });
  const row = page.getByRole('button', { name: /^Holiday box/ });

  await swipeLeft(row);
  await expect(row).toBeHidden();
  await tapControl(page, 'Undo');

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a link to a guidance section scrolls it into view', async ({ page }) => {
  await launchApp(page, { url: '/parcels?section=banned-items', recordScale: 1 });

  await expect(page.getByRole('heading', { name: 'Examples of banned items' })).toBeInViewport();
});
