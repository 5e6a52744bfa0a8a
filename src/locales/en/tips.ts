export const tips = {
  stageSelector: 'Stage',
  currentStage: 'You are here',
  readProgress_one: '{{count}} of {{total}} read',
  readProgress_other: '{{count}} of {{total}} read',
  unread: 'unread',
  bookmarked: 'bookmarked',
  addBookmark: 'Bookmark this tip',
  removeBookmark: 'Remove bookmark',
  links: 'Learn more',
  readNext: 'Read next',
  audience: { family: 'For family', member: 'For the member' },
  empty: {
    title: 'No tips for this stage yet',
    message: 'Try another stage, or pull down to check for new ones.',
  },
  bookmarks: {
    title: 'Bookmarks',
    emptyTitle: 'Keep the tips that help',
    emptyMessage: 'Tap the bookmark on any tip and it will be waiting here.',
    browse: 'Browse tips',
  },
  stages: {
    pre: {
      period: 'Before departure',
      title: 'Getting ready',
      description: 'There’s a lot to do and a lot to feel. Take it one piece at a time.',
    },
    departure: {
      period: 'The first week',
      title: 'Saying goodbye',
      description: 'The first days feel strange for everyone. Keep them simple.',
    },
    mid: {
      period: 'The long middle',
      title: 'Finding your rhythm',
      description: 'Life has a new routine. Some weeks fly and some drag, and both are normal.',
    },
    preReunion: {
      period: 'The last 30 days',
      title: 'Almost there',
      description:
        'Excitement and nerves tend to arrive together. Talk about what you each expect.',
    },
    reunion: {
      period: 'The first 30 days home',
      title: 'Together again',
      description: 'Everyone has changed a little. Give each other time and room.',
    },
    post: {
      period: 'The months after',
      title: 'Settling in',
      description: 'A new normal can take months. Support doesn’t end with the deployment.',
    },
  },
};
