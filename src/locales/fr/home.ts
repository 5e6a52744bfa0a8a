import type { home as english } from '../en/home';

export const home: typeof english = {
  features: {
    tips: 'Conseils',
    checklists: 'Listes',
    resources: 'Ressources',
    offices: 'Centres',
    parcels: 'Colis',
    events: 'Activités',
    contact: 'Nous écrire',
    help: 'Aide',
  },
  unreadTips_one: 'Conseils, {{count}} non lu',
  unreadTips_other: 'Conseils, {{count}} non lus',
};
