import type { TFunction } from 'i18next';

import type { MailMessage } from '@/types/mail';

import type { ContactDraft } from './contact-form';

/** The result holds the fields of the draft and no other user record. */
export function buildContactMail(
  draft: ContactDraft,
  recipient: string,
  t: TFunction,
): MailMessage {
  const replyAddress = draft.replyAddress.trim();
  // The mail composer has no Reply-To option.
  const replyLine = replyAddress && `\n\n${t('contact.mail.replyTo', { replyAddress })}`;
  return {
    recipient,
    subject: t(`contact.mail.subjects.${draft.topic}`),
    body: draft.message.trim() + replyLine,
  };
}

/** Follows RFC 6068: a line break is CRLF, and a space is "%20", never "+". */
export function buildMailtoUrl({ recipient, subject, body }: MailMessage): string {
  const query = new URLSearchParams({ subject, body: body.replace(/\r?\n/g, '\r\n') });
  return `mailto:${recipient}?${query.toString().replaceAll('+', '%20')}`;
}
