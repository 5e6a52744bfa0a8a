import { buildResource, PDF_URL } from '@tests/support/build-resource';
import { createDownloadFixture } from '@tests/support/download-fixture';

const guide = buildResource();
const FAILED_OUTCOME = { toasts: ['Download failed – try again'], savedIds: [], fileCount: 0 };
const TOO_LARGE_OUTCOME = {
  ...FAILED_OUTCOME,
  toasts: ['Too large to save – the limit is 200 MB'],
};
const SAVED_OUTCOME = { toasts: [], savedIds: ['guide'], fileCount: 1 };

function getOutcome({ listToasts, listSavedIds, pdfFiles }) {
  return { toasts: listToasts(), savedIds: listSavedIds(), fileCount: pdfFiles.files.size };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

test.each([
  ['status 404', { status: 404 }],
  ['status 500', { status: 500 }],
  ['HTML with status 200', { body: '<!doctype html><h1>Sign in</h1>' }],
  ['an empty body', { body: '' }],
  ['a connection reset', { onHalfway: () => Promise.reject(new Error('ECONNRESET')) }],
  ['a body truncated without an error', { body: '%PDF-1.7\nThe first page' }],
])('%s fails and leaves no file', async (_name, response) => {
  const fixture = await createDownloadFixture();
  fixture.pdfFiles.setResponse(PDF_URL, response);

  await fixture.getState().downloadPdfs([guide]);

  expect(getOutcome(fixture)).toEqual(FAILED_OUTCOME);
});

test.each([
  ['a full disk', { isStorageFull: true }],
  ['an offline phone', { connectionType: 'offline' }],
])('a download on %s fails and leaves no file', async (_name, settings) => {
  const fixture = await createDownloadFixture();
  fixture.phone.device.setState(settings);

  await fixture.getState().downloadPdfs([guide]);

  expect(getOutcome(fixture)).toEqual(FAILED_OUTCOME);
});

test('a failed database write deletes the complete file', async () => {
  const fixture = await createDownloadFixture();
  jest.spyOn(fixture.phone.connection, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));

  await fixture.getState().downloadPdfs([guide]);

  expect(getOutcome(fixture)).toEqual(FAILED_OUTCOME);
});

test('a transfer that stalls for 30 s fails and leaves no file', async () => {
  const fixture = await createDownloadFixture();
  fixture.pdfFiles.pauseResponse(PDF_URL);

  void fixture.getState().downloadPdfs([guide]);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getOutcome(fixture)).toEqual(FAILED_OUTCOME);
});

test('progress restarts the stall timeout', async () => {
  const fixture = await createDownloadFixture();
  const downloadFile = jest.spyOn(fixture.pdfFiles, 'downloadFile');
  const resumeResponse = fixture.pdfFiles.pauseResponse(PDF_URL);

  const download = fixture.getState().downloadPdfs([guide]);
  await jest.advanceTimersByTimeAsync(20_000);
  downloadFile.mock.calls[0][2].onProgress({ receivedBytes: 30 });
  await jest.advanceTimersByTimeAsync(20_000);
  resumeResponse();
  await download;

  expect(getOutcome(fixture)).toEqual(SAVED_OUTCOME);
});

test('the launch after a process kill deletes the partial file', async () => {
  const { phone, pdfFiles, getState } = await createDownloadFixture();
  pdfFiles.pauseResponse(PDF_URL);
  void getState().downloadPdfs([guide]);
  await jest.advanceTimersByTimeAsync(0);
  expect(pdfFiles.files.size).toBe(1);

  const restartedFixture = await createDownloadFixture(phone);

  expect(getOutcome(restartedFixture)).toEqual(FAILED_OUTCOME);
});

test('a Content-Length over 200 MB is rejected before the transfer', async () => {
  const fixture = await createDownloadFixture();
  fixture.httpClient.setContentLength(PDF_URL, 200_000_001);

  await fixture.getState().downloadPdfs([guide]);

  expect(getOutcome(fixture)).toEqual(TOO_LARGE_OUTCOME);
  expect(fixture.pdfFiles.requestedUrls).toEqual([]);
});

test('a transfer that reports over 200 MB is aborted', async () => {
  const fixture = await createDownloadFixture();
  fixture.pdfFiles.pauseResponse(PDF_URL, { totalBytes: 200_000_001 });

  await fixture.getState().downloadPdfs([guide]);

  expect(getOutcome(fixture)).toEqual(TOO_LARGE_OUTCOME);
});

test('a failed HEAD request does not prevent the download', async () => {
  const fixture = await createDownloadFixture();
  jest.spyOn(fixture.httpClient, 'getContentLength').mockRejectedValue(new Error('status 405'));

  await fixture.getState().downloadPdfs([guide]);

  expect(getOutcome(fixture)).toEqual(SAVED_OUTCOME);
});

test('one failure does not stop the other downloads', async () => {
  const fixture = await createDownloadFixture();
  const planner = buildResource({ id: 'planner', url: 'https://centre.example/planner.pdf' });
  fixture.pdfFiles.setResponse(planner.url, { status: 404 });

  await fixture.getState().downloadPdfs([planner, guide]);

  expect(getOutcome(fixture)).toEqual({ ...SAVED_OUTCOME, toasts: FAILED_OUTCOME.toasts });
});

test('a failed update keeps the previous file', async () => {
  const fixture = await createDownloadFixture();
  const revision = buildResource({ url: 'https://centre.example/guide-2.pdf' });
  fixture.pdfFiles.setResponse(revision.url, { body: 'Not a PDF' });
  await fixture.getState().downloadPdfs([guide]);

  await fixture.getState().downloadPdfs([revision]);

  expect(getOutcome(fixture)).toEqual({ ...SAVED_OUTCOME, toasts: FAILED_OUTCOME.toasts });
});

test('a removal whose file deletion fails rejects and keeps the PDF', async () => {
  const fixture = await createDownloadFixture();
  await fixture.getState().downloadPdfs([guide]);
  jest.spyOn(fixture.pdfFiles, 'deleteFile').mockRejectedValue(new Error('EIO'));

  await expect(fixture.getState().removeDownload('guide')).rejects.toThrow('EIO');

  expect(getOutcome(fixture)).toEqual(SAVED_OUTCOME);
});
