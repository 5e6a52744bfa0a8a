import {
  assertOnline,
  assertStorageAvailable,
  type SimulatedDevice,
} from '@dev/fakes/simulated-device';

import type { TransferOptions } from '@/types/pdf';

const PDF_BODY = '%PDF-1.7\nThe pages of the document.\n%%EOF\n';

type PdfResponse = {
  status?: number;
  body?: string;
  /** The size in progress events. The default is the length of `body`. */
  totalBytes?: number;
  /** Awaited after the first half of `body`. A rejection is a lost connection. */
  onHalfway?: () => Promise<unknown>;
};

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) reject(new Error('signal is aborted'));
    signal.addEventListener('abort', () => reject(new Error('signal is aborted')));
  });
}

/**
 * A `PdfFileAdapter` that answers PDF_BODY unless `setResponse` names another response. Like
 * Android, it leaves a partial file when a transfer fails.
 */
export function createTestPdfFiles(device: SimulatedDevice) {
  const responses = new Map<string, PdfResponse>();
  const files = new Map<string, string>();

  const pdfFiles = {
    /** The content of each file, by name. */
    files,
    requestedUrls: new Array<string>(),
    directoryUri: 'file:///documents/pdfs',
    setResponse: (url: string, response: PdfResponse) => responses.set(url, response),
    /** Pauses each transfer of `url` halfway, until the returned function is called. */
    pauseResponse(url: string, response: PdfResponse = {}) {
      let resumeResponse = () => {};
      const resumption = new Promise<void>((resolve) => (resumeResponse = resolve));
      responses.set(url, { ...response, onHalfway: () => resumption });
      return resumeResponse;
    },
    async downloadFile(url: string, fileName: string, { signal, onProgress }: TransferOptions) {
      pdfFiles.requestedUrls.push(url);
      assertOnline(device);
      const {
        status = 200,
        body = PDF_BODY,
        totalBytes = body.length,
        onHalfway,
      } = responses.get(url) ?? {};
      if (status !== 200) throw new Error(`GET ${url}: status ${status}`);

      files.set(fileName, body.slice(0, body.length / 2));
      onProgress({ receivedBytes: totalBytes / 2, totalBytes });
      await Promise.race([rejectOnAbort(signal), onHalfway?.()]);
      assertStorageAvailable(device);
      files.set(fileName, body);
      onProgress({ receivedBytes: totalBytes, totalBytes });
    },
    getFileSize: async (fileName: string) => files.get(fileName)?.length ?? 0,
    readBytes: async (fileName: string, offset: number, byteCount: number) =>
      new TextEncoder().encode(files.get(fileName)).slice(offset, offset + byteCount),
    listFileNames: async () => [...files.keys()],
    async deleteFile(fileName: string) {
      files.delete(fileName);
    },
    getFileUri: (fileName: string) => `${pdfFiles.directoryUri}/${fileName}`,
  };
  return pdfFiles;
}
