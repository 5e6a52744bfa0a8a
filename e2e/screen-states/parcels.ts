import { connectToEmptyFeed, changeDevice, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const FULL_LOG = { url: '/parcels', recordScale: 1 };

function openParcelSheet(page) {
  return tapControl(page, /^Coffee, socks and drawings/);
}

export const PARCEL_STATES: ScreenState[] = [
  { name: 'parcels-guide', url: '/parcels' },
  { name: 'parcels-guide-section', url: '/parcels?section=banned-items' },
  {
    name: 'parcels-guide-empty',
    url: '/parcels',
    device: { connectionType: 'offline' },
    prepare: connectToEmptyFeed,
  },
  { name: 'parcels-guide-offline', url: '/parcels', device: { connectionType: 'offline' } },
  {
    name: 'parcels-log-empty',
    url: '/parcels',
    prepare: (page, t) => tapControl(page, t('parcels.views.log'), 'radio'),
  },
  { name: 'parcels-log', ...FULL_LOG },
  { name: 'parcels-sheet', ...FULL_LOG, prepare: openParcelSheet },
  {
    name: 'parcels-received',
    ...FULL_LOG,
    prepare: (page, t) => tapControl(page, new RegExp(`^${t('parcels.markReceived')}`)),
  },
  ...(['sent', 'lost'] as const).map((status) => ({
    name: `parcels-marked-${status}`,
    ...FULL_LOG,
    async prepare(page, t) {
      await tapControl(page, /^Holiday box/);
      await tapControl(page, t(`parcels.statuses.${status}`), 'radio');
    },
  })),
  {
    name: 'parcels-tracking-number-copied',
    ...FULL_LOG,
    async prepare(page, t) {
      await openParcelSheet(page);
      await page.getByText(t('parcels.copyTrackingNumber')).tap();
    },
  },
  {
    name: 'parcels-deleted',
    ...FULL_LOG,
    async prepare(page, t) {
      await openParcelSheet(page);
      await tapControl(page, t('common.delete'));
    },
  },
  { name: 'parcels-form-new', url: '/parcels/new' },
  {
    name: 'parcels-form-errors',
    url: '/parcels/new',
    async prepare(page, t) {
      await page.getByLabel(t('parcels.fields.weight')).fill('45');
      await tapControl(page, t('common.save'));
    },
  },
  {
    name: 'parcels-form-write-failed',
    ...FULL_LOG,
    async prepare(page, t) {
      await openParcelSheet(page);
      await tapControl(page, t('parcels.edit'));
      await changeDevice(page, { isStorageFull: true });
      await tapControl(page, t('common.save'));
    },
  },
];
