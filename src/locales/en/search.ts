export const search = {
  title: 'Search',
  placeholder: 'Search Porchlight',
  clear: 'Clear search',
  showAll: 'Show all {{entryCount}}',
  groups: {
    checklistItems: 'Your checklists',
    tips: 'Tips',
    resources: 'Resources',
    parcelSections: 'Sending parcels',
    offices: 'Offices',
    events: 'Events',
  },
  prompt: {
    title: 'What do you need?',
    message:
      'Search tips, resources, parcel guidance, offices, events and your own checklists, even offline.',
  },
  noResults: {
    title: 'Nothing matches',
    message: 'Try fewer or different words, or ask a person.',
    action: 'Ask your centre',
  },
};
