import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  cannotOpenPhoneSettings: 'Impossible d’ouvrir les réglages du téléphone',
  reminders: {
    title: 'Rappels',
    toggle: 'Notifications',
    description: 'Conseils non lus et échéances',
    time: 'Heure du rappel',
    privacy: 'Les rappels n’affichent jamais vos dates, vos noms ni vos listes.',
    denied: 'Les notifications de Porchlight sont désactivées dans les réglages du téléphone.',
  },
  language: {
    title: 'Langue',
    options: { system: 'Téléphone', en: 'English', fr: 'Français' },
  },
  appearance: {
    title: 'Apparence',
    options: { system: 'Téléphone', light: 'Claire', dark: 'Sombre' },
  },
  content: {
    title: 'Contenu',
    refresh: 'Actualiser le contenu',
    lastCheck: 'Vérifié le {{date}} à {{time}}',
    neverChecked: 'Pas encore vérifié',
    results: {
      updated: 'Nouveau contenu ajouté',
      unchanged: 'Le contenu est à jour',
      failed: 'Impossible de joindre le centre – vérifiez votre connexion et réessayez',
      noFeed: 'Le contenu est intégré à cette version',
    },
  },
  data: { title: 'Vos données', privacy: 'Ce qui reste sur ce téléphone' },
  erase: {
    action: 'Effacer toutes mes données',
    title: 'Effacer toutes vos données?',
    message:
      'Vos dates, photo, listes, colis, favoris, brouillons, téléchargements et réglages seront supprimés de ce téléphone. Cette action est irréversible.',
    calendar: 'Les activités ajoutées à votre calendrier y resteront.',
    confirm: 'Tout effacer',
    inProgress: 'Effacement en cours – un instant',
    succeeded: 'Vos données ont été effacées',
    failed: 'Effacement incomplet – réessayez',
  },
};
