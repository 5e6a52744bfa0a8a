import type { tips as english } from '../en/tips';

export const tips: typeof english = {
  stageSelector: 'Étape',
  currentStage: 'Vous êtes ici',
  readProgress_one: '{{count}} lu sur {{total}}',
  readProgress_other: '{{count}} lus sur {{total}}',
  unread: 'non lu',
  bookmarked: 'dans vos favoris',
  addBookmark: 'Ajouter aux favoris',
  removeBookmark: 'Retirer des favoris',
  links: 'Pour en savoir plus',
  readNext: 'À lire ensuite',
  audience: { family: 'Pour la famille', member: 'Pour les militaires' },
  empty: {
    title: 'Aucun conseil pour cette étape',
    message: 'Essayez une autre étape, ou tirez vers le bas pour actualiser.',
  },
  bookmarks: {
    title: 'Favoris',
    emptyTitle: 'Gardez les conseils utiles',
    emptyMessage: 'Touchez le signet d’un conseil pour le retrouver ici.',
    browse: 'Parcourir les conseils',
  },
  stages: {
    pre: {
      period: 'Avant le départ',
      title: 'Se préparer',
      description: 'Il y a beaucoup à faire et beaucoup d’émotions. Allez-y une chose à la fois.',
    },
    departure: {
      period: 'La première semaine',
      title: 'Se dire au revoir',
      description: 'Les premiers jours sont étranges pour tout le monde. Faites au plus simple.',
    },
    mid: {
      period: 'Au cœur de l’absence',
      title: 'Trouver son rythme',
      description:
        'Une nouvelle routine s’installe. Certaines semaines filent, d’autres s’étirent, et c’est normal.',
    },
    preReunion: {
      period: 'Les 30 derniers jours',
      title: 'On y est presque',
      description: 'La hâte et la nervosité arrivent souvent ensemble. Parlez de vos attentes.',
    },
    reunion: {
      period: 'Les 30 premiers jours à la maison',
      title: 'De nouveau ensemble',
      description: 'Tout le monde a un peu changé. Laissez-vous du temps et de l’espace.',
    },
    post: {
      period: 'Les mois qui suivent',
      title: 'Reprendre pied',
      description:
        'Un nouvel équilibre peut prendre des mois. Le soutien continue après le déploiement.',
    },
  },
};
