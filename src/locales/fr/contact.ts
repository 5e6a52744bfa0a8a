import type { contact as english } from '../en/contact';

export const contact: typeof english = {
  title: 'Nous écrire',
  recipient: {
    title: 'À\u00a0: {{name}}',
    defaultName: 'Votre centre de soutien',
    copy: 'Copier {{address}}',
  },
  topics: { question: 'Question', comment: 'Commentaire', help: 'Aide' },
  emergencyNotice: 'Le courriel ne convient pas aux urgences.',
  fields: {
    topic: 'Sujet',
    message: 'Message',
    messagePlaceholder:
      'Que voulez-vous nous dire? N’indiquez ni les dates ni les lieux du déploiement.',
    messageCounter: '{{length}} sur {{maxLength}} caractères',
    replyAddress: 'Adresse de réponse (facultative)',
    replyAddressHint: 'Pour recevoir la réponse à une autre adresse courriel.',
  },
  errors: {
    messageRequired: 'Écrivez un message',
    messageTooLong: 'Utilisez au plus 2\u00a0000 caractères',
    replyAddressInvalid: 'Entrez une adresse courriel complète ou laissez ce champ vide',
  },
  send: 'Envoyer par courriel',
  copyAddress: 'Copier l’adresse',
  addressCopied: 'Adresse copiée',
  draft: {
    clear: 'Effacer le brouillon',
    cleared: 'Brouillon effacé',
    keep: 'Garder le brouillon',
    saveFailed: 'Impossible d’enregistrer votre brouillon. Vous pouvez quand même l’envoyer.',
  },
  clearConfirmation: {
    title: 'Effacer ce brouillon?',
    message: 'Votre message et votre adresse de réponse seront supprimés.',
    confirm: 'Effacer',
  },
  opened: {
    title: 'Avez-vous terminé?',
    clearDraft: 'Je l’ai envoyé – effacer',
    message:
      'Nous ne pouvons pas savoir si votre appli de courriel a envoyé le message. Votre brouillon est donc toujours là.',
  },
  unavailable: {
    title: 'Aucune appli de courriel disponible',
    message:
      'Votre brouillon est toujours là. Vous pouvez écrire à cette adresse à partir de n’importe quel compte de courriel.',
    copyMessage: 'Copier le message',
    messageCopied: 'Message copié',
    tryAnotherApp: 'Essayer une autre appli',
    noOtherApp: 'Aucune autre appli ne s’est ouverte – copiez plutôt l’adresse',
  },
  mail: {
    subjects: {
      question: 'Question (Porchlight)',
      comment: 'Commentaire (Porchlight)',
      help: 'Demande d’aide (Porchlight)',
    },
    replyTo: 'Veuillez répondre à\u00a0: {{replyAddress}}',
  },
};
