import type { events as english } from '../en/events';

export const events: typeof english = {
  title: 'Activités',
  untitled: 'Activité sans titre',
  allDay: 'Toute la journée',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  loading: 'Chargement des activités',
  checkAgain: 'Vérifier de nouveau',
  empty: {
    title: 'Aucune activité à venir',
    message: 'Les nouvelles activités s’afficheront ici dès que le centre les ajoutera.',
  },
  noCalendar: {
    title: 'Pas encore de calendrier',
    message:
      'Aucun calendrier n’est publié ici. Votre centre local peut vous renseigner sur ses activités.',
    action: 'Trouver un centre',
  },
  failed: {
    title: 'Chargement impossible',
    message:
      'Le calendrier du centre n’est pas accessible pour le moment. Réessayez dans quelques minutes.',
  },
  offline: {
    title: 'Vous êtes hors ligne',
    message:
      'Connectez-vous une fois pour charger les activités. Elles resteront ensuite sur ce téléphone.',
  },
  detail: {
    from: 'Du {{date}}',
    until: 'Au {{date}}',
    about: 'À propos de l’activité',
    links: 'Liens',
  },
  add: {
    action: 'Ajouter cette activité',
    saved: 'Activité ajoutée à votre calendrier',
    denied: 'Activité non ajoutée – autorisez l’accès au calendrier',
    failed: 'Ajout impossible – réessayez',
    blocked: {
      title: 'L’accès au calendrier est désactivé',
      message:
        'Pour ajouter cette activité, autorisez Porchlight à utiliser votre calendrier dans les réglages du téléphone.',
    },
  },
  subscribe: {
    action: 'S’abonner au calendrier',
    title: 'S’abonner avec l’adresse',
    message:
      'Aucune appli ne permet de s’abonner directement. Copiez l’adresse, puis collez-la sur le site Web de votre calendrier.',
    google: 'Google Agenda\u00A0: Autres agendas › À partir de l’URL',
    outlook: 'Outlook\u00A0: Ajouter un calendrier › S’abonner à partir du Web',
    copy: 'Copier l’adresse',
    copied: 'Adresse du calendrier copiée',
  },
};
