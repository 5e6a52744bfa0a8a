import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './store-dependencies';

export type ContactState = { loadDraft: () => Promise<void> };

export function createContactStore(_dependencies: StoreDependencies): StoreApi<ContactState> {
  return createStore<ContactState>()(() => ({ async loadDraft() {} }));
}
