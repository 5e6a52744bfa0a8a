import type { parcels as english } from '../en/parcels';

export const parcels: typeof english = {
  title: 'Colis',
  views: { guide: 'Comment envoyer', log: 'Mes colis' },
  add: 'Ajouter un colis',
  edit: 'Modifier le colis',
  deleted: 'Colis supprimé',
  groups: { inTransit: 'En route', completed: 'Envois précédents' },
  statuses: { sent: 'Envoyé', received: 'Reçu', lost: 'Perdu' },
  statusChanged: {
    sent: 'Marqué comme envoyé',
    received: 'Marqué comme reçu',
    lost: 'Marqué comme perdu',
  },
  markReceived: 'Marquer comme reçu',
  copyTrackingNumber: 'Copier le numéro de repérage',
  trackingNumberCopied: 'Numéro de repérage copié',
  sentDaysAgo_zero: 'Envoyé aujourd’hui',
  sentDaysAgo_one: 'Envoyé hier',
  sentDaysAgo_other: 'Envoyé il y a {{count}}\u00a0jours',
  weight: '{{weight}}\u00a0kg',
  deadline: {
    title: 'À poster d’ici le {{date}}',
    daysLeft_zero: 'Dernier jour',
    daysLeft_one: 'Il reste {{count}}\u00a0jour',
    daysLeft_other: 'Il reste {{count}}\u00a0jours',
  },
  emptyLog: {
    title: 'Envoyez un peu de chez vous',
    message: 'Notez chaque colis posté pour voir ce qui est en route et ce qui est arrivé.',
    action: 'Voir comment faire',
  },
  emptyGuide: {
    title: 'Aucune consigne d’envoi pour le moment',
    message: 'Votre centre peut vous expliquer comment adresser et emballer un colis.',
    action: 'Écrire à votre centre',
  },
  fields: {
    contents: 'Contenu',
    contentsPlaceholder: 'Qu’y a-t-il dans la boîte?',
    sentOn: 'Date d’envoi',
    weight: 'Poids en kg (facultatif)',
    trackingNumber: 'Numéro de repérage (facultatif)',
    status: 'État',
  },
  errors: {
    contentsRequired: 'Indiquez le contenu du colis',
    contentsTooLong: 'Utilisez au plus 200 caractères',
    sentInFuture: 'Choisissez aujourd’hui ou une date passée',
    weightInvalid: 'Entrez un poids de 0,1 à 30\u00a0kg',
    trackingNumberTooLong: 'Utilisez au plus 40 caractères',
  },
};
