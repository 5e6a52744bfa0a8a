export const reminders = {
  channelName: 'Reminders',
  schedulingFailed: 'Couldn’t set your reminders – try turning them off and on in Settings',
  // These texts appear on a lock screen: they name no date, stage, title or item.
  messages: {
    tips: 'A tip is waiting when you have a moment.',
    checklists: 'Take a look at your checklists.',
  },
};
