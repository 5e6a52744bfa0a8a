import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../src/bootstrap/create-i18n';
import { launchApp, type LaunchOptions } from '../support/app';

const SETTLE_DURATION_MS = 800;

/** One state of one screen. The screenshots and the accessibility checks both visit every state. */
export type ScreenState = LaunchOptions & {
  name: string;
  /** Leads from the launch to the state. `t` translates to the language of the run. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
};

export const VARIANTS = {
  light: { language: 'en', fontScale: 1, browser: { colorScheme: 'light' } },
  dark: { language: 'en', fontScale: 1, browser: { colorScheme: 'dark' } },
  french: {
    language: 'fr',
    fontScale: 1,
    browser: { locale: 'fr-CA', viewport: { width: 320, height: 693 } },
  },
  'large-text': { language: 'en', fontScale: 2, browser: {} },
} as const;

export async function showScreenState(
  page: Page,
  { name: _name, prepare, ...options }: ScreenState,
  variant = VARIANTS.light,
) {
  await launchApp(page, {
    ...options,
    device: { fontScale: variant.fontScale, ...options.device },
  });
  await prepare?.(page, createI18n(variant.language).t);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
