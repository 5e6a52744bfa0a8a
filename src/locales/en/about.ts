export const about = {
  title: 'About',
  version: 'Version {{version}}',
  tagline: 'A light left on for someone who is away.',
  centre: {
    title: 'How the centre can help',
    introduction:
      'Your family support centre is here for service members and everyone who loves them.',
    services: {
      moving: {
        title: 'Moving to a new community',
        description: 'Finding your feet after a posting',
      },
      separations: {
        title: 'Separations',
        description: 'Support before, during and after time apart',
      },
      socialWork: {
        title: 'Social work',
        description: 'Someone to talk to when things get heavy',
      },
    },
    contact: 'Write to the centre',
  },
  privacy: {
    title: 'Privacy',
    heading: 'It all stays on this phone',
    summary:
      'Your dates, photo, checklists and parcel log are never sent to us or to anyone else. They’re left out of backups too, so a new phone starts empty.',
    details: 'Privacy and permissions',
    noTracking: 'There is no account, advertising or tracking.',
    permissionsTitle: 'What Porchlight may ask for',
    permissions: {
      location: {
        title: 'Location',
        description: 'Read once to sort offices by distance. Never stored or sent.',
      },
      calendar: {
        title: 'Calendar',
        description: 'Only to add an event you choose. Your calendar is never read.',
      },
      photos: {
        title: 'Photos',
        description: 'Only the one you pick for your countdown, with its location removed.',
      },
      notifications: {
        title: 'Notifications',
        description: 'For reminders made on this phone. They show no dates or names.',
      },
    },
    openSettings: 'Change in phone settings',
    connectionsTitle: 'When Porchlight goes online',
    connections: {
      content: {
        title: 'The centre’s content',
        description: 'To download tips, offices and events. Everyone receives the same.',
      },
      map: {
        title: 'The office map',
        description: 'Map images come from Mapbox. The map centres on offices, never on you.',
      },
      links: {
        title: 'Links and PDFs you open',
        description: 'Those websites have their own privacy policies.',
      },
    },
    connectionsNote: 'As with any website, these servers can see your internet address.',
  },
  credits: {
    title: 'Credits',
    sources: {
      geoNames: { title: 'GeoNames', description: 'Postal area and town locations · CC BY 4.0' },
      mapbox: { title: 'Mapbox', description: 'Map images · © Mapbox' },
      openStreetMap: {
        title: 'OpenStreetMap',
        description: 'Map data · © OpenStreetMap contributors',
      },
      figtree: { title: 'Figtree', description: 'Typeface · SIL Open Font License 1.1' },
      lucide: { title: 'Lucide', description: 'Icons · ISC License' },
    },
  },
  disclaimer:
    'Porchlight is not affiliated with or endorsed by the Canadian Armed Forces, the Department of National Defence or the Government of Canada.',
};
