import type { help as english } from '../en/help';

export const help: typeof english = {
  cannotDial: {
    title: 'Appel impossible sur cet appareil',
    message: 'Utilisez ce numéro à partir d’un autre téléphone.',
    copy: 'Copier le numéro',
    copied: 'Numéro copié',
  },
};
