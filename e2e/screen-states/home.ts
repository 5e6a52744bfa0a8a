import { changeDevice, pickDateTime, tapControl } from '../support/app';
import { pickBackgroundPhoto, saveBackgroundPhoto } from '../support/background-photo';
import type { ScreenState } from './screen-state';

export const HOME_STATES: ScreenState[] = [
  { name: 'onboarding-welcome', isFreshInstall: true },
  { name: 'onboarding-role', isFreshInstall: true, url: '/onboarding/role' },
  { name: 'onboarding-dates', isFreshInstall: true, url: '/onboarding/dates' },
  { name: 'startup-failure', device: { isStorageFull: true } },
  {
    name: 'render-failure',
    url: '/more',
    async prepare(page, t) {
      // Home throws when it formats its first date.
      await page.evaluate(() => Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'format'));
      await tapControl(page, t('common.tabs.home'), 'tab');
      await page.getByText(t('common.failure.render.title')).waitFor();
    },
  },
  { name: 'not-found', url: '/missing' },
  { name: 'home-days', recordScale: 1 },
  {
    name: 'home-up-next',
    recordScale: 1,
    deployment: { returnDay: 30 },
    prepare: (page, t) =>
      page.getByText(t('home.milestones.thirtyDaysLeft')).evaluate((row) => row.scrollIntoView()),
  },
  {
    name: 'home-return-day',
    deployment: { returnDay: 0 },
    device: { clockOffsetMs: Date.parse('2027-04-07T12:00Z') - Date.now() },
  },
  { name: 'home-dhm', deployment: { clockMode: 'dhm', returnDay: 187 } },
  { name: 'home-weeks', deployment: { clockMode: 'weeksDays' } },
  { name: 'home-percent', deployment: { clockMode: 'percent' } },
  { name: 'home-no-dates', deployment: null },
  { name: 'home-start-only', deployment: { returnDay: null, clockMode: 'sinceStart' } },
  {
    name: 'home-return-only',
    deployment: { startDay: null, title: 'Until Marie-Christine is back home again' },
  },
  { name: 'home-before-departure', deployment: { startDay: 12, returnDay: 190 } },
  { name: 'home-welcome', deployment: { returnDay: -3 } },
  { name: 'home-photo', url: '/clock-settings', prepare: saveBackgroundPhoto },
  { name: 'home-offline', device: { connectionType: 'offline' } },
  { name: 'clock-settings', url: '/clock-settings' },
  { name: 'clock-settings-empty', url: '/clock-settings', deployment: null },
  {
    name: 'clock-settings-invalid',
    url: '/clock-settings',
    prepare: (page, t) => pickDateTime(page, t('clock.fields.returnAt.date'), '2020-09-27'),
  },
  {
    name: 'clock-settings-photo',
    url: '/clock-settings',
    async prepare(page, t) {
      await pickBackgroundPhoto(page, t);
      await page.getByText(t('clock.photo.remove')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'clock-settings-photo-failed',
    url: '/clock-settings',
    prepare: (page, t) => pickBackgroundPhoto(page, t, 'README.md'),
  },
  {
    name: 'clock-settings-picker',
    url: '/clock-settings',
    prepare: (page, t) => tapControl(page, new RegExp(`^${t('clock.fields.returnAt.date')}`)),
  },
  {
    name: 'clock-settings-delete',
    url: '/clock-settings',
    prepare: (page, t) => tapControl(page, t('clock.delete.action')),
  },
  {
    name: 'clock-settings-discard',
    url: '/clock-settings',
    async prepare(page, t) {
      await page.getByLabel(t('clock.fields.title')).fill('Soon');
      await tapControl(page, t('common.back'));
    },
  },
  {
    name: 'clock-settings-write-failure',
    url: '/clock-settings',
    async prepare(page, t) {
      await changeDevice(page, { isStorageFull: true });
      await page.getByRole('button', { name: t('clock.delete.action') }).scrollIntoViewIfNeeded();
      await tapControl(page, t('common.save'));
    },
  },
];
