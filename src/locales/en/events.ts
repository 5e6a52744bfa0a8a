export const events = {
  title: 'Events',
  untitled: 'Untitled event',
  allDay: 'All day',
  today: 'Today',
  tomorrow: 'Tomorrow',
  loading: 'Loading events',
  checkAgain: 'Check again',
  empty: {
    title: 'Nothing coming up',
    message: 'New events will appear here as the centre adds them.',
  },
  noCalendar: {
    title: 'No calendar yet',
    message:
      'The centre hasn’t shared its calendar here. Your local office can tell you what’s on.',
    action: 'Find an office',
  },
  failed: {
    title: 'Events couldn’t load',
    message: 'The centre’s calendar isn’t available right now. Try again in a few minutes.',
  },
  offline: {
    title: 'You’re offline',
    message: 'Connect once to load the centre’s events. They’ll then stay on this phone.',
  },
  detail: {
    from: 'From {{date}}',
    until: 'Until {{date}}',
    about: 'About this event',
    links: 'Links',
  },
  add: {
    action: 'Add this event',
    saved: 'Added to your calendar',
    denied: 'Not added – allow calendar access to add this event',
    failed: 'Couldn’t add this event – try again',
    blocked: {
      title: 'Calendar access is off',
      message: 'To add this event, allow Porchlight to use your calendar in your phone’s settings.',
    },
  },
  subscribe: {
    action: 'Subscribe to calendar',
    title: 'Subscribe with the address',
    message:
      'No app here can subscribe directly. Copy the address, then paste it on your calendar’s website.',
    google: 'Google Calendar: Other calendars › From URL',
    outlook: 'Outlook: Add calendar › Subscribe from web',
    copy: 'Copy address',
    copied: 'Calendar address copied',
  },
};
