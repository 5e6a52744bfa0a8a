import { createStore, type StoreApi } from 'zustand';

import { MAX_PDF_MEGABYTES } from '@/domain/resources/download-size';
import type { DownloadFailure, DownloadStatus } from '@/domain/resources/download-status';
import { derivePdfTitle, type PdfSource, type SavedPdf } from '@/domain/resources/pdf';
import {
  createDownloadQueue,
  type DownloadResult,
} from '@/services/downloads/download-queue.service';
import { createPdfStorage } from '@/services/downloads/pdf-storage.service';

import type { EnvironmentState } from './environment.store';
import type { StoreDependencies } from './store-dependencies';
import type { ToastsState } from './toasts.store';

/** The key of each map is the `id` of a `PdfSource`. */
export type DownloadsState = {
  savedPdfs: ReadonlyMap<string, SavedPdf>;
  /** Changes on every progress event: select one entry, or a value derived from the map. */
  statuses: ReadonlyMap<string, DownloadStatus>;
  /** The PDFs outside the feed whose links the user has opened since launch. */
  linkedPdfs: ReadonlyMap<string, PdfSource>;
  loadDownloads: () => Promise<void>;
  /** Adds `url` to `linkedPdfs`. The viewer's route takes the result's id, never a URL. */
  addLinkedPdf: (url: string) => PdfSource;
  /** Never rejects: a failure shows a toast. `isConfirmed` permits a large cellular download. */
  downloadPdfs: (sources: readonly PdfSource[], isConfirmed?: boolean) => Promise<DownloadResult>;
  cancelDownload: (id: string) => void;
  cancelAllDownloads: () => Promise<void>;
  removeDownload: (id: string) => Promise<void>;
  /** Cancels every download silently, waits for them to end, and deletes every file. */
  deleteAllDownloads: () => Promise<void>;
};

type Dependencies = StoreDependencies & {
  environment: StoreApi<EnvironmentState>;
  toasts: StoreApi<ToastsState>;
};

/** Returns a copy of `map` with `value` at `key`, or without `key` when `value` is null. */
function replaceEntry<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value | null,
): ReadonlyMap<string, Value> {
  const copy = new Map(map);
  if (value === null) copy.delete(key);
  else copy.set(key, value);
  return copy;
}

export function createDownloadsStore({
  adapters,
  database,
  i18n,
  environment,
  toasts,
}: Dependencies): StoreApi<DownloadsState> {
  const storage = createPdfStorage(adapters, database);

  function showFailure(kind: DownloadFailure): void {
    const message = i18n.t(`resources.states.${kind}.toast`, { limit: MAX_PDF_MEGABYTES });
    toasts.getState().showToast(message);
  }

  return createStore<DownloadsState>()((set, get) => {
    const queue = createDownloadQueue({
      httpClient: adapters.httpClient,
      getConnectionType: () => environment.getState().connectionType,
      async savePdf(source, options) {
        const savedPdf = await storage.savePdf(source, options);
        set({ savedPdfs: replaceEntry(get().savedPdfs, source.id, savedPdf) });
      },
      onStatusChange(id, status) {
        set({ statuses: replaceEntry(get().statuses, id, status) });
        if (status && status.kind !== 'active') showFailure(status.kind);
      },
    });

    return {
      savedPdfs: new Map(),
      statuses: new Map(),
      linkedPdfs: new Map(),
      async loadDownloads() {
        const { savedPdfs, wasInterrupted } = await storage.loadPdfs();
        set({
          savedPdfs: new Map(savedPdfs.map((pdf) => [pdf.id, pdf])),
          statuses: new Map(),
          linkedPdfs: new Map(),
        });
        if (wasInterrupted) showFailure('failed');
      },
      addLinkedPdf(url) {
        const source = { id: adapters.system.createUuid(), title: derivePdfTitle(url), url };
        set({ linkedPdfs: replaceEntry(get().linkedPdfs, source.id, source) });
        return source;
      },
      downloadPdfs: (sources, isConfirmed = false) => queue.enqueueDownloads(sources, isConfirmed),
      cancelDownload: queue.cancelDownload,
      cancelAllDownloads: queue.cancelAllDownloads,
      async removeDownload(id) {
        const savedPdf = get().savedPdfs.get(id);
        if (!savedPdf) return;
        queue.cancelDownload(id);
        await storage.deletePdf(savedPdf);
        set({
          savedPdfs: replaceEntry(get().savedPdfs, id, null),
          statuses: replaceEntry(get().statuses, id, null),
        });
      },
      async deleteAllDownloads() {
        await queue.cancelAllDownloads();
        await storage.deleteAllPdfs();
        await get().loadDownloads();
      },
    };
  });
}
