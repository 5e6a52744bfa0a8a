import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './store-dependencies';

export type EventsState = {
  loadEvents: () => Promise<void>;
  refreshStaleEvents: () => Promise<void>;
};

export function createEventsStore(
  _dependencies: StoreDependencies & { content: unknown },
): StoreApi<EventsState> {
  return createStore<EventsState>()(() => ({
    async loadEvents() {},
    async refreshStaleEvents() {},
  }));
}
