import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './store-dependencies';

export type ChecklistsState = { loadChecklists: () => Promise<void> };

export function createChecklistsStore(_dependencies: StoreDependencies): StoreApi<ChecklistsState> {
  return createStore<ChecklistsState>()(() => ({ async loadChecklists() {} }));
}
