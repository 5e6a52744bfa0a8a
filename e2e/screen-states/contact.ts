import { changeDevice, tapControl } from '../support/app';
import type { ScreenState } from './screen-state';

const MESSAGE =
  'Hello, is there child care during the reunion workshop? We have two kids, 4 and 7.';

function typeMessage(page, t) {
  return page.getByRole('textbox', { name: t('contact.fields.message') }).fill(MESSAGE);
}

async function sendMessage(page, t) {
  await typeMessage(page, t);
  await tapControl(page, t('contact.send'));
}

function copyRecipient(page, t) {
  return tapControl(page, new RegExp(`^${t('contact.recipient.copy', { address: '.+@' })}`));
}

export const CONTACT_STATES: ScreenState[] = [
  { name: 'contact-empty', url: '/contact' },
  {
    name: 'contact-help-topic',
    url: '/contact',
    async prepare(page, t) {
      await typeMessage(page, t);
      await tapControl(page, t('contact.topics.help'), 'radio');
    },
  },
  {
    name: 'contact-errors',
    url: '/contact',
    async prepare(page, t) {
      await page.getByLabel(t('contact.fields.replyAddress')).fill('alex@');
      await tapControl(page, t('contact.send'));
    },
  },
  { name: 'contact-composer-opened', url: '/contact', prepare: sendMessage },
  {
    name: 'contact-no-mail-app',
    url: '/contact',
    device: { hasMailAccount: false },
    prepare: sendMessage,
  },
  {
    name: 'contact-write-failed',
    url: '/contact',
    async prepare(page, t) {
      await changeDevice(page, { isStorageFull: true });
      await typeMessage(page, t);
    },
  },
  {
    name: 'contact-clear-confirmation',
    url: '/contact',
    async prepare(page, t) {
      await typeMessage(page, t);
      await tapControl(page, t('contact.draft.clear'));
    },
  },
  {
    name: 'contact-draft-cleared',
    url: '/contact',
    async prepare(page, t) {
      await sendMessage(page, t);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('contact.opened.clearDraft') })
        .tap();
    },
  },
  { name: 'contact-address-copied', url: '/contact', prepare: copyRecipient },
  {
    name: 'contact-copy-failed',
    url: '/contact',
    device: { canCopyText: false },
    prepare: copyRecipient,
  },
  {
    name: 'contact-message-copied',
    url: '/contact',
    device: { hasMailAccount: false },
    async prepare(page, t) {
      await sendMessage(page, t);
      await tapControl(page, t('contact.unavailable.copyMessage'));
    },
  },
  {
    name: 'contact-no-other-mail-app',
    url: '/contact',
    device: { hasMailAccount: false, canOpenUrls: false },
    async prepare(page, t) {
      await sendMessage(page, t);
      await tapControl(page, t('contact.unavailable.tryAnotherApp'));
    },
  },
  { name: 'help-lines', url: '/help', device: { connectionType: 'offline' } },
  {
    name: 'help-lines-end',
    url: '/help',
    prepare: (page) => page.getByRole('button').last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'help-cannot-dial',
    url: '/help',
    device: { canOpenUrls: false },
    prepare: (page) => tapControl(page, /4546$/),
  },
  {
    name: 'help-cannot-text',
    url: '/help',
    device: { canOpenUrls: false },
    prepare: (page) => tapControl(page, /686868$/),
  },
  {
    name: 'help-number-copied',
    url: '/help',
    device: { canOpenUrls: false },
    async prepare(page, t) {
      await tapControl(page, /4546$/);
      await tapControl(page, t('help.copyNumber'));
    },
  },
];
