import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Porchlight',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  dismiss: 'Masquer',
  done: 'Terminé',
  save: 'Enregistrer',
  tryAgain: 'Réessayer',
  undo: 'Annuler',
  moreActions: 'Autres actions',
  openSettings: 'Ouvrir les réglages',
  chooseDate: 'Choisir une date',
  clearDate: 'Effacer la date',
  invalidValue: 'Vérifiez ce champ',
  showingSavedContent: 'Affichage du contenu enregistré',
  writeFailed: 'Enregistrement impossible – réessayez',
  undoFailed: 'Annulation impossible – réessayez',
  copyFailed: 'Copie impossible – réessayez',
  tabs: { home: 'Accueil', tips: 'Conseils', checklists: 'Listes', more: 'Plus' },
  roles: { family: 'Membre de la famille', member: 'Militaire' },
  stages: {
    pre: 'Prédéploiement',
    departure: 'Départ',
    mid: 'Mi-déploiement',
    preReunion: 'Avant le retour',
    reunion: 'Retrouvailles',
    post: 'Postdéploiement',
  },
  discard: {
    title: 'Abandonner vos modifications?',
    message: 'Ce que vous avez modifié ici n’a pas été enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  notFound: {
    title: 'Page introuvable',
    message: 'Elle a peut-être été retirée, ou le lien n’est plus à jour.',
    action: 'Aller à l’accueil',
  },
  failure: {
    startup: {
      title: 'Porchlight n’a pas pu démarrer',
      message:
        'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez.',
    },
    render: {
      title: 'Un problème est survenu',
      message: 'Tout ce que vous avez enregistré est encore sur ce téléphone.',
    },
  },
};
