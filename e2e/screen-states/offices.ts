import { tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const url = '/offices';

function requestPosition(page, t) {
  return tapControl(page, t('offices.useLocation'));
}

function typePostalCode(text: string): ScreenState['prepare'] {
  return (page, t) => page.getByRole('textbox', { name: t('offices.postalCode') }).fill(text);
}

export const OFFICE_STATES: ScreenState[] = [
  { name: 'offices-list', url },
  { name: 'offices-nearest', url, prepare: requestPosition },
  {
    name: 'offices-marker-selected',
    url,
    async prepare(page, t) {
      await requestPosition(page, t);
      await page.getByTestId('marker-greenwood').tap();
    },
  },
  {
    name: 'offices-row-selected',
    url,
    async prepare(page, t) {
      await requestPosition(page, t);
      await tapControl(page, /Greenwood/);
      await tapControl(page, t('common.back'));
    },
  },
  {
    name: 'offices-locating',
    url,
    device: { locationResult: 'timeout' },
    prepare: requestPosition,
  },
  ...(['denied', 'blocked'] as const).map((locationResult) => ({
    name: `offices-location-${locationResult}`,
    url,
    device: { locationResult },
    prepare: requestPosition,
  })),
  {
    name: 'offices-location-services-off',
    url,
    device: { locationResult: 'servicesOff' },
    prepare: requestPosition,
  },
  {
    name: 'offices-location-timeout',
    url,
    device: { locationResult: 'timeout' },
    async prepare(page, t) {
      await requestPosition(page, t);
      await page.getByRole('main').getByText(t('offices.location.unavailable')).waitFor();
    },
  },
  { name: 'offices-postal-match', url, prepare: typePostalCode('K7K 5G2') },
  { name: 'offices-postal-no-match', url, prepare: typePostalCode('K7L') },
  { name: 'offices-postal-unknown', url, prepare: typePostalCode('Z9Z') },
  { name: 'offices-postal-invalid', url, prepare: typePostalCode('12') },
  { name: 'offices-offline', url, device: { connectionType: 'offline' }, prepare: requestPosition },
  { name: 'offices-no-map', url, device: { canLoadMapTiles: false } },
  {
    name: 'offices-detail',
    url: '/offices/sample-harbour',
    prepare: (page) => page.getByText('902-555-0142').waitFor(),
  },
  { name: 'offices-detail-minimal', url: '/offices/toronto' },
  {
    name: 'offices-detail-cannot-dial',
    url: '/offices/kingston',
    device: { canOpenUrls: false },
    prepare: (page) => tapControl(page, /613-541-5010/),
  },
  {
    name: 'offices-detail-no-browser',
    url: '/offices/kingston',
    device: { canOpenUrls: false },
    prepare: (page, t) => tapControl(page, new RegExp(`^${t('offices.detail.website')}`)),
  },
  {
    name: 'offices-detail-no-maps-app',
    url: '/offices/bagotville',
    device: { canOpenUrls: false },
    prepare: (page, t) => tapControl(page, new RegExp(`^${t('offices.directions')}`)),
  },
];
