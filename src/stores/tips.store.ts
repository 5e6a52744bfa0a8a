import { createStore, type StoreApi } from 'zustand';

import { createTipStateRepository } from '@/services/db/repositories/tip-state.repository';

import type { StoreDependencies } from './store-dependencies';

export type TipsState = {
  readTipIds: ReadonlySet<string>;
  bookmarkedTipIds: ReadonlySet<string>;
  loadTipStates: () => Promise<void>;
  markTipRead: (tipId: string) => Promise<void>;
  setBookmarked: (tipId: string, isBookmarked: boolean) => Promise<void>;
};

export function createTipsStore({
  adapters: { system },
  database,
}: StoreDependencies): StoreApi<TipsState> {
  const repository = createTipStateRepository(database);

  return createStore<TipsState>()((set, get) => ({
    readTipIds: new Set(),
    bookmarkedTipIds: new Set(),
    async loadTipStates() {
      set({
        readTipIds: new Set(await repository.listReadTipIds()),
        bookmarkedTipIds: new Set(await repository.listBookmarkedTipIds()),
      });
    },
    async markTipRead(tipId) {
      if (get().readTipIds.has(tipId)) return;
      await repository.setReadAt(tipId, system.getNow());
      set({ readTipIds: new Set(get().readTipIds).add(tipId) });
    },
    async setBookmarked(tipId, isBookmarked) {
      await repository.setBookmarked(tipId, isBookmarked);
      set({ bookmarkedTipIds: new Set(await repository.listBookmarkedTipIds()) });
    },
  }));
}
