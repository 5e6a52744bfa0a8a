export const settings = {
  title: 'Settings',
  cannotOpenPhoneSettings: 'Couldn’t open your phone’s settings',
  reminders: {
    title: 'Reminders',
    toggle: 'Notifications',
    description: 'Unread tips and due dates',
    time: 'Reminder time',
    privacy: 'Reminders never show your dates, names or lists.',
    denied: 'Notifications are off for Porchlight in your phone’s settings.',
  },
  language: {
    title: 'Language',
    options: { system: 'Phone', en: 'English', fr: 'Français' },
  },
  appearance: {
    title: 'Appearance',
    options: { system: 'Phone', light: 'Light', dark: 'Dark' },
  },
  content: {
    title: 'Content',
    refresh: 'Refresh content',
    lastCheck: 'Last checked {{date}} at {{time}}',
    neverChecked: 'Not checked yet',
    results: {
      updated: 'New content added',
      unchanged: 'You’re up to date',
      failed: 'Couldn’t reach the centre – check your connection and try again',
      noFeed: 'This version comes with its content built in',
    },
  },
  data: { title: 'Your data', privacy: 'What stays on this phone' },
  erase: {
    action: 'Erase all my data',
    title: 'Erase all your data?',
    message:
      'Your dates, photo, checklists, parcel log, bookmarks, drafts, downloads and settings will be removed from this phone. This can’t be undone.',
    calendar: 'Events added to your calendar will stay there.',
    confirm: 'Erase everything',
    inProgress: 'Erasing your data – one moment',
    succeeded: 'Your data has been erased',
    failed: 'Couldn’t erase everything – try again',
  },
};
