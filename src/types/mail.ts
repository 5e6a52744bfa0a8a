/** `body` is plain text. */
export type MailMessage = { recipient: string; subject: string; body: string };

export type MailAdapter = {
  /** iOS checks for an Apple Mail account. Android checks only for an installed mail app. */
  isAvailable: () => Promise<boolean>;
  /** `opened` does not imply that the mail was sent: only iOS reports a cancellation. */
  openComposer: (message: MailMessage) => Promise<'opened' | 'cancelled'>;
};
