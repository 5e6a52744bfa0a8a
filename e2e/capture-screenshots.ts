// `npm run screenshots [-- --grep PATTERN]` writes screenshots/VARIANT/STATE.png.
import { test as defineCapture } from '@playwright/test';

import { ALL_STATES } from './screen-states/all-states';
import { showScreenState, VARIANTS } from './screen-states/screen-state';

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  defineCapture.describe(variantName, () => {
    defineCapture.use({ ...variant.browser, deviceScaleFactor: 2 });

    for (const state of ALL_STATES) {
      defineCapture(state.name, async ({ page }) => {
        await showScreenState(page, state, variant);
        await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` });
      });
    }
  });
}
