import { logError } from '@/lib/logger';
import type { MailAdapter, MailMessage } from '@/types/mail';

export type ComposeResult = 'opened' | 'cancelled' | 'unavailable';

/** Never rejects. No result proves that `message` was delivered. */
export async function composeMail(mail: MailAdapter, message: MailMessage): Promise<ComposeResult> {
  try {
    return (await mail.isAvailable()) ? await mail.openComposer(message) : 'unavailable';
  } catch (error) {
    logError('composeMail failed', error);
    return 'unavailable';
  }
}
