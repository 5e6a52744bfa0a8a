export const more = {
  descriptions: {
    help: 'Call or text someone who can help',
    resources: 'Guides to save and trusted links',
    offices: 'Find the centre nearest you',
    parcels: 'How to send one, and your log',
    events: 'What’s coming up at the centre',
    contact: 'Send a question or a comment',
    settings: 'Reminders, language and your data',
    about: 'The centre, your privacy and credits',
  },
};
