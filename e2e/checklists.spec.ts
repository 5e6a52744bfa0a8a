import { expect, type Page, test } from '@playwright/test';

import { changeDevice, launchApp, tapControl } from './support/app';
import { dragByTouch, swipeLeft } from './support/gestures';

const ITEM_TEXTS = ['Book the kennel', 'Ask Priya to collect the mail', 'Pack the health cards'];
const [FIRST_TEXT, SECOND_TEXT, THIRD_TEXT] = ITEM_TEXTS;

async function launchChecklist(page: Page) {
  await launchApp(page, { url: '/checklists', recordScale: 1 });
  await tapControl(page, /^Weekend at Grandma’s/);
}

/** The sortable rows are positioned absolutely, so their DOM order may differ from this order. */
function listDisplayedTexts(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.ariaLabel),
    );
}

async function dragLastItemToTop(page: Page) {
  const handle = page.getByRole('button', { name: `Move or delete ${THIRD_TEXT}` });
  // The list ignores a touch until it has measured its rows and positioned them absolutely.
  await page
    .getByTestId('checklist-items')
    .locator('[style*="position: absolute"]', { has: handle })
    .waitFor();
  await dragByTouch(handle, { deltaY: -130, holdMs: 800 });
}

test('a swipe deletes a checklist and Undo restores it', async ({ page }) => {
  await launchApp(page, { url: '/checklists', recordScale: 1 });
  const row = page.getByRole('button', { name: /^Around the house, 3 of 8 done/ });

  await swipeLeft(row);
  await expect(row).toBeHidden();
  await tapControl(page, 'Undo');

  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test('a short swipe deletes nothing', async ({ page }) => {
  await launchApp(page, { url: '/checklists', recordScale: 1 });
  const row = page.getByRole('button', { name: /^Around the house/ });

  await dragByTouch(row, { deltaX: -40 });

  await expect(row).toBeInViewport({ ratio: 0.99 });
});

test('a swipe deletes an item and Undo restores its index', async ({ page }) => {
  await launchChecklist(page);

  await swipeLeft(page.getByRole('button', { name: `Edit ${SECOND_TEXT}` }));
  await expect.poll(() => listDisplayedTexts(page)).toEqual([FIRST_TEXT, THIRD_TEXT]);
  await tapControl(page, 'Undo');

  await expect.poll(() => listDisplayedTexts(page)).toEqual(ITEM_TEXTS);
});

test('a dragged order survives a check and a reload', async ({ page }) => {
  await launchChecklist(page);

  await dragLastItemToTop(page);
  await tapControl(page, FIRST_TEXT, 'checkbox');
  await expect(page.getByRole('checkbox', { name: FIRST_TEXT })).toBeChecked();
  await page.reload();

  await expect.poll(() => listDisplayedTexts(page)).toEqual([THIRD_TEXT, FIRST_TEXT, SECOND_TEXT]);
});

test('a drag whose write fails reverts to the stored order', async ({ page }) => {
  await launchChecklist(page);
  await changeDevice(page, { isStorageFull: true });

  await dragLastItemToTop(page);

  await expect(page.getByRole('main').getByText('Couldn’t save that – try again')).toBeVisible();
  await expect.poll(() => listDisplayedTexts(page)).toEqual(ITEM_TEXTS);
});

test('the add field keeps the focus between items', async ({ page }) => {
  await launchChecklist(page);
  await page.getByLabel('Add an item').tap();

  await page.keyboard.type('Boots\nHats');
  await tapControl(page, 'Add');

  await expect(page.getByLabel('Add an item')).toBeFocused();
  await expect.poll(() => listDisplayedTexts(page)).toEqual([...ITEM_TEXTS, 'Boots', 'Hats']);
});

test('a paste of 100 lines scrolls to the last new item', async ({ page }) => {
  await launchChecklist(page);
  await page.getByLabel('Add an item').tap();

  await page.keyboard.insertText(
    Array.from({ length: 100 }, (_, index) => `- Item ${index + 1}`).join('\n'),
  );

  await expect(page.getByText('Item 100')).toBeInViewport({ timeout: 60_000 });
});

test('200 checklists mount only the rows near the viewport', async ({ page }) => {
  await launchApp(page, { url: '/checklists', recordScale: 50 });
  const rows = page.getByRole('button', { name: / done/ });
  await rows.first().waitFor();

  expect(await rows.count()).toBeLessThan(30);
});
