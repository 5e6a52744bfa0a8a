export type MailAdapter = object;
