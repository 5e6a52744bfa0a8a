import type { resources as english } from '../en/resources';

export const resources: typeof english = {
  title: 'Ressources',
  otherSaved: 'Autres PDF enregistrés',
  kinds: { pdf: 'PDF', web: 'Lien Web' },
  saved: 'Enregistré',
  cannotOpenLink: 'Impossible d’ouvrir ce lien',
  size: {
    kilobytes: '{{value}}\u00A0ko',
    megabytes: '{{value}}\u00A0Mo',
    atLeast: 'au moins {{size}}',
  },
  empty: {
    title: 'Aucune ressource pour l’instant',
    message: 'Les guides et les liens de votre centre s’afficheront ici.',
    action: 'Lire les conseils',
  },
  offline: {
    title: 'Emportez les guides',
    message: 'Les PDF enregistrés s’ouvrent sans connexion, même en mer.',
    completeTitle: 'Tout est prêt',
    completeMessage:
      'Tous les PDF sont sur ce téléphone. Les liens Web exigent encore une connexion.',
    progress_one: 'PDF enregistré\u00A0: {{savedCount}} sur {{count}}',
    progress_other: 'PDF enregistrés\u00A0: {{savedCount}} sur {{count}}',
    saveAll: 'Tout enregistrer',
    saveAllWithSize: 'Tout enregistrer ({{size}})',
    cancelAll: 'Tout annuler',
  },
  download: {
    hint: 'Télécharge le PDF et l’ouvre',
    waiting: 'En attente…',
    progress: '{{received}} sur {{total}}',
    progressLabel: 'Téléchargement de {{title}}',
  },
  states: {
    notSaved: {
      title: 'Pas encore sur ce téléphone',
      message: 'Une fois téléchargé, il s’ouvre sans connexion.',
      action: 'Télécharger',
    },
    active: {
      title: 'Téléchargement du PDF',
      message: 'Vous pouvez quitter cet écran. Il vous attendra dans Ressources.',
      action: 'Annuler le téléchargement',
    },
    failed: {
      toast: 'Échec du téléchargement – réessayez',
      status: 'Échec – touchez pour réessayer',
      title: 'Ce PDF n’a pas été téléchargé',
      message: 'Vérifiez votre connexion et l’espace libre sur votre téléphone.',
      action: 'Réessayer',
    },
    tooLarge: {
      toast: 'Fichier trop volumineux – la limite est de {{limit}}\u00A0Mo',
      status: 'Trop volumineux (plus de {{limit}}\u00A0Mo)',
      title: 'Ce PDF est trop volumineux',
      message: 'Porchlight enregistre les fichiers d’au plus {{limit}}\u00A0Mo.',
      action: 'Ouvrir dans le navigateur',
    },
    unreadable: {
      title: 'Ce PDF ne s’ouvre pas',
      message:
        'La copie enregistrée est peut-être endommagée. Un nouveau téléchargement règle souvent le problème.',
      action: 'Télécharger de nouveau',
    },
  },
  cellular: {
    title: 'Utiliser vos données cellulaires?',
    message:
      'Ce téléchargement fait {{size}}. Vous pouvez attendre le Wi-Fi pour économiser vos données.',
    unknownSizeMessage:
      'La taille de ce téléchargement est inconnue. Vous pouvez attendre le Wi-Fi pour économiser vos données.',
    confirm: 'Télécharger maintenant',
    cancel: 'Plus tard',
  },
  update: { message: 'Autre version offerte', action: 'Mettre à jour' },
  remove: {
    action: 'Supprimer le téléchargement',
    title: 'Supprimer ce téléchargement?',
    message: 'Il vous faudra une connexion pour rouvrir «\u00A0{{title}}\u00A0».',
    unlistedMessage:
      '«\u00A0{{title}}\u00A0» ne figure pas dans les ressources de votre centre. Vous ne pourrez peut-être plus le télécharger.',
    done: 'Téléchargement supprimé',
  },
  viewer: {
    opening: 'Ouverture…',
    page: 'Page {{pageNumber}} sur {{pageCount}}',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
  },
  browser: {
    openExternally: 'Ouvrir dans le navigateur',
    loading: 'Chargement de la page',
    previousPage: 'Page précédente',
    nextPage: 'Page suivante',
    reload: 'Actualiser',
    offline: {
      title: 'Vous êtes hors ligne',
      message:
        'Cette page se chargera au retour de la connexion. Les PDF enregistrés s’ouvrent toujours.',
    },
    error: {
      title: 'Cette page ne s’est pas chargée',
      message: 'Le site est peut-être en panne, ou la page a été déplacée.',
    },
  },
};
