import { buildFeed, buildTip, FEED_URL } from '@tests/support/build-feed';
import { advanceClock, createTestPhone, startApplication } from '@tests/support/test-phone';

/** Starts an app that has stored version 3 of the feed. */
async function createFixture() {
  const phone = await createTestPhone({ feed: buildFeed({ version: 3, tips: [buildTip()] }) });
  const { content, tips } = (await startApplication(phone)).stores;
  await content.getState().refreshContent();

  return {
    phone,
    content,
    tips,
    refreshWith: (feed) => {
      phone.adapters.httpClient.setResponse(FEED_URL, JSON.stringify(feed));
      return content.getState().refreshContent();
    },
  };
}

test('a higher version replaces the content', async () => {
  const { content, refreshWith } = await createFixture();

  await refreshWith(buildFeed({ version: 4 }));

  expect(content.getState().content.tips).toEqual([]);
});

test.each([2, 3])('version %d does not replace version 3', async (version) => {
  const { content, refreshWith } = await createFixture();

  await refreshWith(buildFeed({ version }));

  expect(content.getState().content.tips).toEqual([buildTip()]);
});

test('a lower version clears an earlier failure', async () => {
  const { content, refreshWith } = await createFixture();
  await refreshWith('not a feed');

  await refreshWith(buildFeed({ version: 2 }));

  expect(content.getState().hasRefreshFailed).toBe(false);
});

test('a lower version stores the time of the check', async () => {
  const { phone, refreshWith } = await createFixture();
  advanceClock(phone, 48);

  await refreshWith(buildFeed({ version: 2 }));

  const { stores } = await startApplication(phone);
  expect(stores.content.getState().fetchedAt.getDate()).toBe(3);
});

test.each([
  [23, 1],
  [25, 2],
  [-1, 2],
])('%d hours after a check, the request count is %d', async (hourCount, expectedCount) => {
  const { phone, content } = await createFixture();
  advanceClock(phone, hourCount);

  await content.getState().refreshStaleContent();

  expect(phone.adapters.httpClient.requestedUrls).toHaveLength(expectedCount);
});

test('concurrent refreshes share one request', async () => {
  const { phone, content } = await createFixture();

  await Promise.all([content.getState().refreshContent(), content.getState().refreshContent()]);

  expect(phone.adapters.httpClient.requestedUrls).toHaveLength(2);
});

test('a feed that cannot be stored counts as a failure', async () => {
  const { phone, refreshWith } = await createFixture();
  phone.device.setState({ isStorageFull: true });

  expect(await refreshWith(buildFeed({ version: 4 }))).toBe('failed');
});

test('a tip that is removed and returns edited is still read', async () => {
  const { phone, tips, refreshWith } = await createFixture();
  await tips.getState().markTipRead('tip-1');

  await refreshWith(buildFeed({ version: 4 }));
  await refreshWith(buildFeed({ version: 5, tips: [buildTip({ title: 'Edited' })] }));

  const { stores } = await startApplication(phone);
  expect(stores.tips.getState().readTipIds).toContain('tip-1');
});

test('a build without a feed URL makes no request', async () => {
  const phone = await createTestPhone();
  const { stores } = await startApplication(phone);

  await stores.content.getState().refreshStaleContent();

  expect(phone.adapters.httpClient.requestedUrls).toEqual([]);
});

describe.each(['tips', 'templates', 'parcelSections', 'offices', 'helpLines'])(
  'a first launch offline',
  (collection) => {
    async function loadCollection(language) {
      const phone = await createTestPhone({
        isFreshInstall: true,
        feed: buildFeed(),
        device: { connectionType: 'offline', languageCodes: [language] },
      });
      return (await startApplication(phone)).stores.content.getState().content[collection];
    }

    test(`has ${collection}`, async () => {
      expect(await loadCollection('en')).not.toHaveLength(0);
    });

    test(`has ${collection} in French`, async () => {
      const [item] = await loadCollection('fr');

      expect(item).toMatchObject(item.translations.fr);
    });
  },
);
