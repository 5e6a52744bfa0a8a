import { z } from 'zod';

import { toErrorKey } from './validation';

export const CONTACT_TOPICS = ['question', 'comment', 'help'] as const;
export const MAX_MESSAGE_LENGTH = 2000;

/** Counts the code points of the trimmed `message`, for both the counter and the limit. */
export function getMessageLength(message: string): number {
  return Array.from(message.trim()).length;
}

export const contactFormSchema = z.object({
  topic: z.enum(CONTACT_TOPICS),
  message: z
    .string()
    .trim()
    .min(1, toErrorKey('contact.errors.messageRequired'))
    .refine(
      (message) => getMessageLength(message) <= MAX_MESSAGE_LENGTH,
      toErrorKey('contact.errors.messageTooLong'),
    ),
  replyAddress: z
    .string()
    .trim()
    .refine(
      (address) => address === '' || z.regexes.email.test(address),
      toErrorKey('contact.errors.replyAddressInvalid'),
    ),
});

/** The form's values as typed. A stored draft need not be valid. */
export type ContactDraft = z.infer<typeof contactFormSchema>;

export const EMPTY_DRAFT: ContactDraft = { topic: 'question', message: '', replyAddress: '' };
