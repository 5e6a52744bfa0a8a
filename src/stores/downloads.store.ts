import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './store-dependencies';

export type DownloadsState = {
  loadDownloads: () => Promise<void>;
  deleteAllDownloads: () => Promise<void>;
};

export function createDownloadsStore(
  _dependencies: StoreDependencies & { environment: unknown; toasts: unknown },
): StoreApi<DownloadsState> {
  return createStore<DownloadsState>()(() => ({
    async loadDownloads() {},
    async deleteAllDownloads() {},
  }));
}
