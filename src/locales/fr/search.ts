import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Rechercher',
  placeholder: 'Chercher dans l’appli',
  clear: 'Effacer la recherche',
  showAll: 'Afficher les {{entryCount}} résultats',
  groups: {
    checklistItems: 'Vos listes',
    tips: 'Conseils',
    resources: 'Ressources',
    parcelSections: 'Envoi de colis',
    offices: 'Centres',
    events: 'Activités',
  },
  prompt: {
    title: 'Que cherchez-vous?',
    message:
      'Cherchez dans les conseils, les ressources, les consignes d’envoi, les centres, les activités et vos listes, même hors ligne.',
  },
  noResults: {
    title: 'Aucun résultat',
    message: 'Essayez d’autres mots, ou posez la question à quelqu’un.',
    action: 'Écrire à votre centre',
  },
};
