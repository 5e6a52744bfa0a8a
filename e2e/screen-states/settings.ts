import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { changeDevice, serveNewerFeed, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

function tapRefresh(page: Page, t: TFunction) {
  return tapControl(page, new RegExp(`^${t('settings.content.refresh')}`));
}

async function confirmErasure(page: Page, t: TFunction) {
  await tapControl(page, t('settings.erase.action'));
  await tapControl(page, t('settings.erase.confirm'));
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-more', url: '/more' },
  { name: 'settings-about', url: '/about' },
  {
    name: 'settings-about-credits',
    url: '/about',
    prepare: (page, t) => page.getByText(t('about.disclaimer')).scrollIntoViewIfNeeded(),
  },
  { name: 'settings-privacy', url: '/privacy' },
  {
    name: 'settings-privacy-connections',
    url: '/privacy',
    prepare: (page, t) =>
      page.getByText(t('about.privacy.connectionsNote')).scrollIntoViewIfNeeded(),
  },
  { name: 'settings-reminders-off', url: '/settings' },
  { name: 'settings-reminders-on', url: '/settings', preferences: { pushEnabled: true } },
  {
    name: 'settings-reminders-denied',
    url: '/settings',
    device: { notificationPermission: 'blocked' },
    prepare: (page) => page.getByRole('switch').tap(),
  },
  {
    name: 'settings-cannot-open-phone-settings',
    url: '/settings',
    device: { notificationPermission: 'blocked', canOpenUrls: false },
    async prepare(page, t) {
      await page.getByRole('switch').tap();
      await tapControl(page, t('common.openSettings'));
    },
  },
  {
    name: 'settings-reminders-failed',
    url: '/settings',
    device: { canScheduleReminders: false },
    prepare: (page) => page.getByRole('switch').tap(),
  },
  {
    name: 'settings-reminders-time',
    url: '/settings',
    prepare: (page, t) => tapControl(page, new RegExp(`^${t('settings.reminders.time')}`)),
  },
  {
    name: 'settings-refresh-success',
    url: '/settings',
    async prepare(page, t) {
      await tapRefresh(page, t);
      await page.getByRole('button', { name: t('common.dismiss') }).waitFor();
    },
  },
  {
    name: 'settings-refresh-updated',
    url: '/settings',
    async prepare(page, t) {
      await serveNewerFeed(page, (feed) => feed);
      await tapRefresh(page, t);
      await page.getByText(t('settings.content.results.updated')).waitFor();
    },
  },
  {
    name: 'settings-refresh-pending',
    url: '/settings',
    device: { serverScenario: 'timeout' },
    prepare: tapRefresh,
  },
  {
    name: 'settings-refresh-offline',
    url: '/settings',
    device: { connectionType: 'offline' },
    prepare: tapRefresh,
  },
  {
    name: 'settings-refresh-no-feed',
    url: '/settings',
    device: { hasFeedUrl: false },
    prepare: tapRefresh,
  },
  {
    name: 'settings-erase-confirmation',
    url: '/settings',
    prepare: (page, t) => tapControl(page, t('settings.erase.action')),
  },
  {
    name: 'settings-erase-pending',
    url: '/settings',
    async prepare(page, t) {
      await changeDevice(page, { isStorageSlow: true });
      await confirmErasure(page, t);
      await tapControl(page, t('common.back'));
    },
  },
  {
    name: 'settings-erase-failure',
    url: '/settings',
    async prepare(page, t) {
      await changeDevice(page, { isStorageFull: true });
      await confirmErasure(page, t);
      await page.getByText(t('settings.erase.failed')).waitFor();
      await page.getByRole('button', { name: t('settings.erase.action') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-erase-success',
    url: '/settings',
    async prepare(page, t) {
      await confirmErasure(page, t);
      await page.getByText(t('settings.erase.succeeded')).waitFor();
    },
  },
];
