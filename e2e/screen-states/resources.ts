import { SAMPLE_PATH } from '../../dev/feed-server/sample-resources';
import { FEED_PORT } from '../../dev/ports';
import { changeDevice, serveNewerFeed, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const LIST_URL = '/resources';
const PAGE_URL = `/browser?url=http://localhost:${FEED_PORT}${SAMPLE_PATH}/programs.html`;
const PDF_URL_PATTERN = `http://localhost:${FEED_PORT}${SAMPLE_PATH}/*.pdf`;
const SMALL_PDF_URL = '/pdf?id=sample-workbook';
const LARGE_PDF_URL = '/pdf?id=sample-handbook';
const SMALL_PDF_NAME = /^(Family workbook|Cahier de la famille)/;
const LARGE_PDF_NAME = /^(Deployment handbook|Guide du déploiement)/;
const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

function waitForFirstPage(page) {
  return page.getByRole('img', { name: 'Page 1' }).waitFor();
}

function waitForProgress(page) {
  return page.getByText(/^\d+[.,]\d\sM[Bo] (of|sur) 28/).waitFor();
}

async function saveSmallPdf(page, t) {
  await tapControl(page, SMALL_PDF_NAME);
  await waitForFirstPage(page);
  await tapControl(page, t('common.back'));
}

/** Publishes a newer feed with the result of `editResources`, and makes the app refresh. */
async function publishResources(page, editResources) {
  await page.getByRole('button', { name: SMALL_PDF_NAME }).waitFor();
  await serveNewerFeed(page, (feed) => ({ ...feed, resources: editResources(feed.resources) }));
  await changeDevice(page, { clockOffsetMs: TWO_DAYS_MS });
}

function serveOversizedPdfs(page) {
  const headers = { 'Access-Control-Allow-Origin': '*', 'Content-Length': String(250_000_000) };
  return page.route(PDF_URL_PATTERN, (route) => route.fulfill({ headers, body: '%PDF-1.7' }));
}

export const RESOURCE_STATES: ScreenState[] = [
  {
    name: 'resources-list',
    url: LIST_URL,
    prepare: (page) => page.getByRole('button', { name: SMALL_PDF_NAME }).waitFor(),
  },
  {
    name: 'resources-empty',
    url: LIST_URL,
    async prepare(page, t) {
      await publishResources(page, () => []);
      await page.getByText(t('resources.empty.title')).waitFor();
    },
  },
  {
    name: 'resources-saving-all',
    url: LIST_URL,
    async prepare(page, t) {
      await tapControl(page, new RegExp(t('resources.offline.saveAll')));
      await waitForProgress(page);
    },
  },
  {
    name: 'resources-waiting',
    url: LIST_URL,
    async prepare(page, t) {
      await changeDevice(page, { serverScenario: 'timeout' });
      await tapControl(page, new RegExp(t('resources.offline.saveAll')));
    },
  },
  { name: 'resources-bundled', url: LIST_URL, device: { hasFeedUrl: false } },
  {
    name: 'resources-all-saved-offline',
    url: LIST_URL,
    async prepare(page, t) {
      await tapControl(page, new RegExp(t('resources.offline.saveAll')));
      await page.getByText(t('resources.offline.completeTitle')).waitFor();
      await changeDevice(page, { connectionType: 'offline' });
    },
  },
  {
    name: 'resources-cellular',
    url: LIST_URL,
    device: { connectionType: 'cellular' },
    async prepare(page) {
      await tapControl(page, LARGE_PDF_NAME);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'resources-cellular-unknown-size',
    url: LIST_URL,
    device: { connectionType: 'cellular' },
    async prepare(page, t) {
      await page.route(PDF_URL_PATTERN, (route) => route.abort());
      await publishResources(page, (resources) =>
        JSON.parse(JSON.stringify(resources).replace(/"sizeBytes":\d+/g, '"sizeBytes":null')),
      );
      await tapControl(page, t('resources.offline.saveAll'));
      await page.getByText(t('resources.cellular.unknownSizeMessage')).waitFor();
    },
  },
  {
    name: 'resources-too-large',
    url: LIST_URL,
    async prepare(page) {
      await serveOversizedPdfs(page);
      await tapControl(page, SMALL_PDF_NAME);
    },
  },
  {
    name: 'resources-failed',
    url: LIST_URL,
    async prepare(page, t) {
      await page.getByRole('button', { name: SMALL_PDF_NAME }).waitFor();
      await changeDevice(page, { serverScenario: 'serverError' });
      await tapControl(page, SMALL_PDF_NAME);
      await page.getByText(t('resources.states.failed.toast')).waitFor();
    },
  },
  {
    name: 'resources-remove',
    url: LIST_URL,
    async prepare(page, t) {
      await saveSmallPdf(page, t);
      await tapControl(page, new RegExp(t('resources.remove.action')));
    },
  },
  {
    name: 'resources-remove-unlisted',
    url: LIST_URL,
    async prepare(page, t) {
      await saveSmallPdf(page, t);
      await publishResources(page, () => []);
      await page.getByText(t('resources.otherSaved')).waitFor();
      await tapControl(page, new RegExp(t('resources.remove.action')));
    },
  },
  {
    name: 'resources-removed',
    url: LIST_URL,
    async prepare(page, t) {
      await saveSmallPdf(page, t);
      await tapControl(page, new RegExp(t('resources.remove.action')));
      await tapControl(page, t('resources.remove.action'));
    },
  },
  {
    name: 'resources-update',
    url: LIST_URL,
    async prepare(page, t) {
      await saveSmallPdf(page, t);
      await publishResources(page, (resources) =>
        JSON.parse(JSON.stringify(resources).replaceAll('.pdf', '.pdf?revision=2')),
      );
      await page.getByText(t('resources.update.action'), { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'resources-pdf', url: SMALL_PDF_URL, prepare: waitForFirstPage },
  { name: 'resources-pdf-downloading', url: LARGE_PDF_URL, prepare: waitForProgress },
  {
    name: 'resources-pdf-not-saved',
    url: LARGE_PDF_URL,
    device: { connectionType: 'cellular' },
    prepare: (page, t) => tapControl(page, t('resources.cellular.cancel')),
  },
  {
    name: 'resources-pdf-failed',
    url: LARGE_PDF_URL,
    async prepare(page, t) {
      await waitForProgress(page);
      await changeDevice(page, { connectionType: 'offline' });
      await page.getByText(t('resources.states.failed.title')).waitFor();
    },
  },
  {
    name: 'resources-pdf-too-large',
    url: LARGE_PDF_URL,
    async prepare(page, t) {
      await tapControl(page, t('resources.states.active.action'));
      await serveOversizedPdfs(page);
      await tapControl(page, t('resources.states.notSaved.action'));
      await page.getByText(t('resources.states.tooLarge.title')).waitFor();
    },
  },
  {
    name: 'resources-pdf-unreadable',
    url: LIST_URL,
    async prepare(page, t) {
      await page.route(PDF_URL_PATTERN, (route) =>
        route.fulfill({ body: '%PDF-1.7 no objects %%EOF' }),
      );
      await tapControl(page, SMALL_PDF_NAME);
      await page.getByText(t('resources.states.unreadable.title')).waitFor();
    },
  },
  {
    name: 'resources-browser',
    url: PAGE_URL,
    prepare: (page) => page.frameLocator('iframe').getByText('This season').waitFor(),
  },
  { name: 'resources-browser-loading', url: PAGE_URL, device: { serverScenario: 'timeout' } },
  { name: 'resources-browser-offline', url: PAGE_URL, device: { connectionType: 'offline' } },
  { name: 'resources-browser-error', url: PAGE_URL, device: { serverScenario: 'serverError' } },
  {
    name: 'resources-browser-cannot-open',
    url: PAGE_URL,
    device: { canOpenUrls: false },
    prepare: (page, t) => tapControl(page, t('resources.browser.openExternally')),
  },
];
