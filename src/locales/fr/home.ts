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
  upNext: 'À venir',
  newTip_one: 'Nouveau conseil · {{count}} non lu',
  newTip_other: 'Nouveau conseil · {{count}} non lus',
  milestoneIn_zero: 'Un jalon aujourd’hui. Que de chemin parcouru!',
  milestoneIn_one: 'Jalon demain',
  milestoneIn_other: 'Jalon dans {{count}} jours · {{date}}',
  milestones: {
    firstMonth: 'Premier mois terminé',
    halfway: 'À mi-chemin',
    hundredDaysLeft: 'Plus que 100 jours',
    thirtyDaysLeft: 'Plus que 30 jours',
    sevenDaysLeft: 'Plus qu’une semaine',
  },
  unreadTips_one: 'Conseils, {{count}} non lu',
  unreadTips_other: 'Conseils, {{count}} non lus',
};
