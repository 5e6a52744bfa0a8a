import { createStore, type StoreApi } from 'zustand';

import { type ContactDraft, EMPTY_DRAFT } from '@/domain/contact-form';
import { createContactDraftRepository } from '@/services/db/repositories/contact-draft.repository';

import type { StoreDependencies } from './store-dependencies';

export type ContactState = {
  draft: ContactDraft;
  loadDraft: () => Promise<void>;
  saveDraft: (draft: ContactDraft) => Promise<void>;
};

export function createContactStore({ database }: StoreDependencies): StoreApi<ContactState> {
  const repository = createContactDraftRepository(database);

  return createStore<ContactState>()((set) => ({
    draft: EMPTY_DRAFT,
    async loadDraft() {
      set({ draft: (await repository.getDraft()) ?? EMPTY_DRAFT });
    },
    async saveDraft(draft) {
      await repository.saveDraft(draft);
      set({ draft });
    },
  }));
}
