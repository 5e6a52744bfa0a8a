import { createStore, type StoreApi } from 'zustand';

import type { ConnectionType } from '@/types/network';

import type { StoreDependencies } from './store-dependencies';

export type EnvironmentState = {
  /** Changes on every clock tick: select a value derived from it, not the date itself. */
  now: Date;
  fontScale: number;
  connectionType: ConnectionType;
  /** Reads the time and the text size again. */
  refreshEnvironment: () => void;
  setConnectionType: (connectionType: ConnectionType) => void;
};

export function createEnvironmentStore({
  adapters: { system },
}: StoreDependencies): StoreApi<EnvironmentState> {
  return createStore<EnvironmentState>()((set) => ({
    now: system.getNow(),
    fontScale: system.getFontScale(),
    connectionType: 'wifi',
    refreshEnvironment: () => set({ now: system.getNow(), fontScale: system.getFontScale() }),
    setConnectionType: (connectionType) => set({ connectionType }),
  }));
}
