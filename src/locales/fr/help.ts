import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Aide immédiate',
  supportLines: 'Quelqu’un à qui parler',
  emergency: {
    name: 'Urgence',
    description: 'Si quelqu’un est en danger immédiat.',
  },
  suicideCrisis: {
    name: '9-8-8\u00a0: Ligne d’aide en cas de crise de suicide',
    description:
      'Si vous pensez au suicide ou si vous vous inquiétez pour quelqu’un. Gratuit au Canada en tout temps, en français ou en anglais.',
  },
  call: 'Appeler le {{phoneNumber}}',
  callFromAbroad: 'De l’étranger\u00a0: {{phoneNumber}}',
  text: 'Texter le {{phoneNumber}}',
  textKeyword: 'Texter {{keyword}} au {{phoneNumber}}',
  copyNumber: 'Copier le numéro',
  numberCopied: 'Numéro copié',
  cannotDial: {
    title: 'Appel impossible sur cet appareil',
    message: 'Utilisez ce numéro à partir d’un autre téléphone.',
  },
  cannotText: {
    title: 'Texto impossible sur cet appareil',
    message: 'Textez ce numéro à partir d’un autre téléphone.',
    keywordMessage: 'Textez {{keyword}} à ce numéro à partir d’un autre téléphone.',
  },
};
