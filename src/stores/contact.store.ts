import { createStore, type StoreApi } from 'zustand';

import { type ContactDraft, EMPTY_DRAFT } from '@/domain/contact-form';
import { logError } from '@/lib/logger';
import { createContactDraftRepository } from '@/services/db/repositories/contact-draft.repository';
import type { MailMessage } from '@/types/mail';

import type { StoreDependencies } from './store-dependencies';

export type ComposeResult = 'opened' | 'cancelled' | 'unavailable';

export type ContactState = {
  draft: ContactDraft;
  loadDraft: () => Promise<void>;
  saveDraft: (draft: ContactDraft) => Promise<void>;
  /** Never rejects. Keeps the draft, because no result proves that `message` was delivered. */
  composeMail: (message: MailMessage) => Promise<ComposeResult>;
};

export function createContactStore({
  adapters: { mail },
  database,
}: StoreDependencies): StoreApi<ContactState> {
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
    async composeMail(message) {
      try {
        return (await mail.isAvailable()) ? await mail.openComposer(message) : 'unavailable';
      } catch (error) {
        logError('composeMail failed', error);
        return 'unavailable';
      }
    },
  }));
}
