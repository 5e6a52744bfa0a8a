import { createStore, del, get, keys, set } from 'idb-keyval';

import { PDF_DIRECTORY_NAME } from '@/constants/storage';
import type { PdfFileAdapter, TransferOptions } from '@/types/pdf';

import {
  assertOnline,
  assertStorageAvailable,
  type SimulatedDevice,
} from '../fakes/simulated-device';
import { resolveRequestUrl } from './browser-http-client';

// The interval of expo-file-system's progress events.
const PROGRESS_INTERVAL_MS = 100;

const fileStore = createStore('porchlight-files', PDF_DIRECTORY_NAME);

/** `fileName` is also the URI of the file. */
export async function readStoredFile(fileName: string): Promise<Blob> {
  const blob = await get<Blob>(fileName, fileStore);
  if (!blob) throw new Error(`fileName "${fileName}" is not in IndexedDB`);
  return blob;
}

async function fetchBlob(
  device: SimulatedDevice,
  url: string,
  { signal, onProgress }: TransferOptions,
): Promise<Blob> {
  const response = await fetch(resolveRequestUrl(device, url), { signal, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`GET ${url}: status ${response.status}`);

  const totalBytes = Number(response.headers.get('Content-Length')) || undefined;
  let receivedBytes = 0;
  let reportedAt = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      assertOnline(device);
      controller.enqueue(chunk);
      receivedBytes += chunk.length;
      if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
      reportedAt = Date.now();
      onProgress({ receivedBytes, totalBytes });
    },
  });
  return new Response(response.body.pipeThrough(progressStream)).blob();
}

/** Keeps PDFs in IndexedDB. */
export function createBrowserPdfFiles(device: SimulatedDevice): PdfFileAdapter {
  return {
    async downloadFile(url, fileName, options) {
      const blob = await fetchBlob(device, url, options);
      assertStorageAvailable(device);
      await set(fileName, blob, fileStore);
    },
    getFileSize: async (fileName) => (await readStoredFile(fileName)).size,
    async readBytes(fileName, offset, byteCount) {
      const blob = await readStoredFile(fileName);
      return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
    },
    listFileNames: () => keys<string>(fileStore),
    deleteFile: (fileName) => del(fileName, fileStore),
    getFileUri: (fileName) => fileName,
  };
}
