import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { MailAdapter } from '@/types/mail';

export function createMailAdapter(): MailAdapter {
  return {
    isAvailable: isAvailableAsync,
    async openComposer({ recipient, subject, body }) {
      const { status } = await composeAsync({
        recipients: [recipient],
        subject,
        body,
        isHtml: false,
      });
      return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'opened';
    },
  };
}
