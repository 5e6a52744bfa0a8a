// These texts appear on a lock screen: they name no date, stage, title or item.
export const reminders = {
  channelName: 'Reminders',
  messages: {
    tips: 'A tip is waiting when you have a moment.',
    checklists: 'Take a look at your checklists.',
  },
};
