import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  channelName: 'Rappels',
  schedulingFailed:
    'Impossible de programmer vos rappels – désactivez-les, puis réactivez-les dans les réglages',
  messages: {
    tips: 'Un conseil vous attend quand vous aurez un moment.',
    checklists: 'Jetez un coup d’œil à vos listes.',
  },
};
