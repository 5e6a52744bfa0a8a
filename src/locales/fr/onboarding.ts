import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Avec vous, du premier au revoir jusque bien après le retour.',
  start: 'Commencer',
  skip: 'Passer',
  continue: 'Continuer',
  step: 'Étape {{stepNumber}} sur {{stepCount}}',
  features: {
    countdown: {
      title: 'Un décompte à votre façon',
      description: 'En jours, en semaines ou en chemin parcouru',
    },
    guidance: {
      title: 'Sachez ce qui s’en vient',
      description: 'Des conseils et des listes à chaque étape',
    },
    privacy: {
      title: 'Confidentiel dès le départ',
      description: 'Aucun compte. Vos dates restent sur ce téléphone.',
    },
  },
  role: {
    title: 'Quelle est votre situation?',
    description: 'Les conseils et les listes qui vous concernent paraîtront en premier.',
    family: 'Partenaire, parent, tuteur ou proche qui reste à la maison',
    member: 'C’est vous qui partez en déploiement',
  },
  dates: {
    title: 'Quand a lieu le déploiement?',
    description:
      'Les deux dates sont facultatives. Une estimation suffit, et vous pourrez les changer en tout temps.',
    privacy: 'Vos dates ne quittent jamais ce téléphone.',
  },
};
