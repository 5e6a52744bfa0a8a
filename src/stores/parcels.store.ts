import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './store-dependencies';

export type ParcelsState = { loadParcels: () => Promise<void> };

export function createParcelsStore(_dependencies: StoreDependencies): StoreApi<ParcelsState> {
  return createStore<ParcelsState>()(() => ({ async loadParcels() {} }));
}
