import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  channelName: 'Rappels',
  messages: {
    tips: 'Un conseil vous attend quand vous aurez un moment.',
    checklists: 'Jetez un coup d’œil à vos listes.',
  },
};
