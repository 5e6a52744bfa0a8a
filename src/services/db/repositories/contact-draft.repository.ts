import type { ContactDraft } from '@/domain/contact-form';

import type { Database } from '../database';

type ContactDraftRepository = {
  getDraft: () => Promise<ContactDraft | null>;
  saveDraft: (draft: ContactDraft) => Promise<void>;
};

export function createContactDraftRepository(database: Database): ContactDraftRepository {
  return {
    async getDraft() {
      const [draft] = await database.getRows<ContactDraft>(
        'SELECT topic, message, reply_address AS replyAddress FROM contact_draft',
      );
      return draft ?? null;
    },
    saveDraft: ({ topic, message, replyAddress }) =>
      database.runStatement(
        'REPLACE INTO contact_draft (singleton, topic, message, reply_address) VALUES (1, ?, ?, ?)',
        [topic, message, replyAddress],
      ),
  };
}
