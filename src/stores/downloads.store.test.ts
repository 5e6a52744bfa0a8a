import { buildResource, PDF_URL } from '@tests/support/build-resource';
import { createDownloadFixture } from '@tests/support/download-fixture';

const guide = buildResource();
const largeGuides = ['a', 'b', 'c', 'd'].map((id) => buildResource({ id, sizeBytes: 30_000_000 }));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

describe('a saved PDF', () => {
  test('keeps quotes, markup and emoji across a restart', async () => {
    const { phone, getState } = await createDownloadFixture();
    const text = `L'été "2025" <b>🎈</b>; --`;
    await getState().downloadPdfs([buildResource({ id: text, title: text })]);

    const restartedFixture = await createDownloadFixture(phone);

    expect(restartedFixture.getState().savedPdfs.get(text)).toMatchObject({ title: text });
  });

  test('has a file name that does not derive from its id', async () => {
    const { pdfFiles, getState } = await createDownloadFixture();

    await getState().downloadPdfs([buildResource({ id: '../photos/guide' })]);

    expect([...pdfFiles.files.keys()]).toEqual([expect.stringMatching(/^[\da-f-]{36}\.pdf$/)]);
  });

  test('is not saved after a restart when its file is missing', async () => {
    const { phone, pdfFiles, getState } = await createDownloadFixture();
    await getState().downloadPdfs([guide]);
    pdfFiles.files.clear();

    expect((await createDownloadFixture(phone)).listSavedIds()).toEqual([]);
  });

  test('has one file after an update', async () => {
    const { pdfFiles, getState } = await createDownloadFixture();
    const revision = buildResource({ url: 'https://centre.example/guide-2.pdf' });
    pdfFiles.setResponse(revision.url, { body: '%PDF- revision %%EOF' });
    await getState().downloadPdfs([guide]);

    await getState().downloadPdfs([revision]);

    expect([...pdfFiles.files.values()]).toEqual(['%PDF- revision %%EOF']);
  });

  test('can be removed from a full disk', async () => {
    const { phone, pdfFiles, getState, listSavedIds } = await createDownloadFixture();
    await getState().downloadPdfs([guide]);
    phone.device.setState({ isStorageFull: true });

    await getState().removeDownload('guide');

    expect(listSavedIds()).toEqual([]);
    expect(pdfFiles.files.size).toBe(0);
  });
});

describe('the queue', () => {
  test('makes one request for two concurrent calls', async () => {
    const { pdfFiles, getState } = await createDownloadFixture();

    await Promise.all([getState().downloadPdfs([guide]), getState().downloadPdfs([guide])]);

    expect(pdfFiles.requestedUrls).toEqual([PDF_URL]);
  });

  test('accepts a download immediately after its cancellation', async () => {
    const { pdfFiles, getState, listSavedIds } = await createDownloadFixture();
    pdfFiles.pauseResponse(PDF_URL);
    void getState().downloadPdfs([guide]);
    await jest.advanceTimersByTimeAsync(0);
    pdfFiles.setResponse(PDF_URL, {});

    getState().cancelDownload('guide');
    await getState().downloadPdfs([guide]);

    expect(listSavedIds()).toEqual(['guide']);
    expect(pdfFiles.files.size).toBe(1);
  });
});

describe('on a cellular connection', () => {
  test.each([
    { contentLength: 25_000_001, sizeBytes: 1000, expectedStatus: 'needsConfirmation' },
    { contentLength: 25_000_000, sizeBytes: 30_000_000, expectedStatus: 'ended' },
    { contentLength: null, sizeBytes: 25_000_001, expectedStatus: 'needsConfirmation' },
    { contentLength: null, sizeBytes: undefined, expectedStatus: 'needsConfirmation' },
  ])(
    'Content-Length $contentLength and sizeBytes $sizeBytes give $expectedStatus',
    async ({ contentLength, sizeBytes, expectedStatus }) => {
      const { httpClient, getState, setConnectionType } = await createDownloadFixture();
      setConnectionType('cellular');
      httpClient.setContentLength(PDF_URL, contentLength);

      const { status } = await getState().downloadPdfs([buildResource({ sizeBytes })]);

      expect(status).toBe(expectedStatus);
    },
  );

  test('the threshold applies to the total size', async () => {
    const { getState, setConnectionType } = await createDownloadFixture();
    setConnectionType('cellular');

    const result = await getState().downloadPdfs([
      guide,
      buildResource({ id: 'planner', sizeBytes: 24_000_000 }),
    ]);

    expect(result).toEqual({
      status: 'needsConfirmation',
      size: { byteCount: 25_200_000, isExact: true },
    });
  });

  test('a large download that was queued on Wi-Fi does not start', async () => {
    const { pdfFiles, getState, listSavedIds, setConnectionType } = await createDownloadFixture();
    const resumeResponse = pdfFiles.pauseResponse(PDF_URL);
    const downloads = getState().downloadPdfs(largeGuides);
    await jest.advanceTimersByTimeAsync(0);

    setConnectionType('cellular');
    resumeResponse();
    await downloads;

    expect(listSavedIds()).toEqual(['a', 'b', 'c']);
  });
});

describe('deleteAllDownloads', () => {
  /** Has one saved, three running and one queued download. */
  async function createFixtureWithDownloads() {
    const fixture = await createDownloadFixture();
    await fixture.getState().downloadPdfs([guide]);
    fixture.pdfFiles.pauseResponse(PDF_URL);
    void fixture.getState().downloadPdfs(largeGuides);
    await jest.advanceTimersByTimeAsync(0);
    return fixture;
  }

  test('deletes every file', async () => {
    const { getState, pdfFiles } = await createFixtureWithDownloads();

    await getState().deleteAllDownloads();

    expect(pdfFiles.files.size).toBe(0);
  });

  test('empties savedPdfs', async () => {
    const { getState, listSavedIds } = await createFixtureWithDownloads();

    await getState().deleteAllDownloads();

    expect(listSavedIds()).toEqual([]);
  });

  test('deletes every row', async () => {
    const { getState, phone } = await createFixtureWithDownloads();

    await getState().deleteAllDownloads();

    expect(await phone.database.getRows('SELECT id FROM downloads')).toEqual([]);
  });

  test('shows no toast', async () => {
    const { getState, listToasts } = await createFixtureWithDownloads();

    await getState().deleteAllDownloads();

    expect(listToasts()).toEqual([]);
  });

  test('waits for a transfer that completes despite the abort', async () => {
    const { pdfFiles, getState, listSavedIds } = await createDownloadFixture();
    jest.spyOn(pdfFiles, 'downloadFile').mockImplementation(async (_url, fileName) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      pdfFiles.files.set(fileName, '%PDF- %%EOF');
    });
    void getState().downloadPdfs([guide]);
    await jest.advanceTimersByTimeAsync(0);

    await Promise.all([getState().deleteAllDownloads(), jest.advanceTimersByTimeAsync(1000)]);

    expect(pdfFiles.files.size).toBe(0);
    expect(listSavedIds()).toEqual([]);
  });

  test('cancels a download whose HEAD request is pending', async () => {
    const { httpClient, pdfFiles, getState } = await createDownloadFixture();
    jest
      .spyOn(httpClient, 'getContentLength')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1000, null)));
    void getState().downloadPdfs([guide]);

    await getState().deleteAllDownloads();
    await jest.advanceTimersByTimeAsync(1000);

    expect(pdfFiles.requestedUrls).toEqual([]);
  });
});
