export const home = {
  features: {
    tips: 'Tips',
    checklists: 'Checklists',
    resources: 'Resources',
    offices: 'Offices',
    parcels: 'Parcels',
    events: 'Events',
    contact: 'Contact',
    help: 'Help now',
  },
  unreadTips_one: 'Tips, {{count}} unread',
  unreadTips_other: 'Tips, {{count}} unread',
};
