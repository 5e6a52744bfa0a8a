import type { more as english } from '../en/more';

export const more: typeof english = {
  descriptions: {
    help: 'Quelqu’un à qui parler, par téléphone ou par texto',
    resources: 'Guides à enregistrer et liens fiables',
    offices: 'Trouvez le centre le plus proche',
    parcels: 'Consignes d’envoi et votre registre',
    events: 'Ce qui s’en vient au centre',
    contact: 'Une question ou un commentaire',
    settings: 'Rappels, langue et vos données',
    about: 'Le centre, votre vie privée et les crédits',
  },
};
