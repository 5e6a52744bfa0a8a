import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { ALL_STATES } from './screen-states/all-states';
import { showScreenState, VARIANTS } from './screen-states/screen-state';
import { findLayoutDefects } from './support/layout-defects';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const variantName of ['light', 'dark']) {
  test.describe(variantName, () => {
    test.use(VARIANTS[variantName].browser);

    for (const state of ALL_STATES) {
      test(`${state.name} has no WCAG 2.2 AA violation`, async ({ page }) => {
        await showScreenState(page, state, VARIANTS[variantName]);

        expect(await findViolations(page)).toEqual([]);
      });
    }
  });
}

for (const variantName of ['french', 'large-text']) {
  test.describe(variantName, () => {
    test.use(VARIANTS[variantName].browser);

    for (const state of ALL_STATES) {
      test(`${state.name} has no layout defect`, async ({ page }) => {
        await showScreenState(page, state, VARIANTS[variantName]);

        expect(await page.evaluate(findLayoutDefects)).toEqual([]);
      });
    }
  });
}
