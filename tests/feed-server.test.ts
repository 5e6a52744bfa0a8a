import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createBrowserHttpClient } from '@dev/browser/browser-http-client';
import { createFeedServer } from '@dev/feed-server/create-feed-server';

import { createHttpClient } from '@/adapters/http.adapter';

import { createTestPhone, startApplication } from './support/test-phone';

const SHORT_TIMEOUT_MS = 50;

const contentDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-content-'));
let server;
let feedUrl;

beforeAll(async () => {
  cpSync('content', contentDirectory, { recursive: true });
  server = createFeedServer(contentDirectory).listen(0, '127.0.0.1');
  await once(server, 'listening');
  feedUrl = `http://127.0.0.1:${server.address().port}/content.json`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
  rmSync(contentDirectory, { recursive: true });
});

async function loadContentStore(phone) {
  return (await startApplication(phone)).stores.content;
}

/** Returns a phone that has stored the server's feed, fetched through axios. */
async function createFixture() {
  const phone = await createTestPhone();
  Object.assign(phone.adapters, { feedUrl, httpClient: createBrowserHttpClient(phone.device) });
  const store = await loadContentStore(phone);
  await store.getState().refreshContent();
  return { phone, store, storedContent: store.getState().content };
}

test('the served feed replaces the bundled content', async () => {
  const { storedContent } = await createFixture();

  expect(storedContent.version).toBeGreaterThan(0);
});

test.each([
  { serverScenario: 'timeout', expectedResult: 'failed', timeoutMs: SHORT_TIMEOUT_MS },
  { serverScenario: 'serverError', expectedResult: 'failed' },
  { serverScenario: 'signInPage', expectedResult: 'failed' },
  { serverScenario: 'truncated', expectedResult: 'failed' },
  { serverScenario: 'lowerVersion', expectedResult: 'unchanged' },
])(
  '$serverScenario leaves the stored content intact',
  async ({ serverScenario, expectedResult, timeoutMs }) => {
    const { phone, storedContent } = await createFixture();
    phone.device.setState({ serverScenario });
    phone.adapters.httpClient = createBrowserHttpClient(phone.device, timeoutMs);

    const result = await (await loadContentStore(phone)).getState().refreshContent();

    expect(result).toBe(expectedResult);
    expect((await loadContentStore(phone)).getState().content).toEqual(storedContent);
  },
);

test('a body over the size limit is refused', async () => {
  await expect(createHttpClient().getText(feedUrl, 1000)).rejects.toThrow(
    'exceeds maxBytes (1000)',
  );
});

test('a tip added to the sources arrives with the next refresh', async () => {
  const { store } = await createFixture();
  writeFileSync(
    path.join(contentDirectory, 'tips/mid/added-tip.yaml'),
    'order: 9\npublishedAt: 2027-01-10\ntitle: Added\nsummary: Summary\nbody: Body\n',
  );

  await store.getState().refreshContent();

  expect(store.getState().content.tips).toContainEqual(
    expect.objectContaining({ id: 'added-tip', stage: 'mid' }),
  );
});
