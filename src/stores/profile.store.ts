import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  DEFAULT_PREFERENCES,
  type Language,
  type Preferences,
  resolveLanguage,
} from '@/domain/preferences';
import { createProfileRepository } from '@/services/db/repositories/profile.repository';

import type { StoreDependencies } from './store-dependencies';

export type ProfileState = {
  preferences: Preferences;
  /** The language in use: the preference, or else the phone's. */
  language: Language;
  loadProfile: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** Reads the phone's language again. */
  refreshLanguage: () => void;
};

export function createProfileStore({
  adapters: { system },
  database,
}: StoreDependencies): StoreApi<ProfileState> {
  const repository = createProfileRepository(database);
  const writeMutex = new Mutex();

  function toState(preferences: Preferences): Pick<ProfileState, 'preferences' | 'language'> {
    return {
      preferences,
      language: resolveLanguage(preferences.language, system.getLanguageCodes()),
    };
  }

  return createStore<ProfileState>()((set, get) => ({
    ...toState(DEFAULT_PREFERENCES),
    async loadProfile() {
      set(toState((await repository.getProfile()) ?? DEFAULT_PREFERENCES));
    },
    updatePreferences: (changes) =>
      writeMutex.runExclusive(async () => {
        const installId = (await repository.getProfile())?.installId ?? system.createUuid();
        const preferences = { ...get().preferences, ...changes };
        await repository.saveProfile({ ...preferences, installId });
        set(toState(preferences));
      }),
    refreshLanguage: () => set(toState(get().preferences)),
  }));
}
