import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'À propos',
  version: 'Version {{version}}',
  tagline: 'Une lumière laissée allumée pour un être cher.',
  centre: {
    title: 'Le centre peut vous aider',
    introduction:
      'Votre centre de soutien aux familles est là pour les militaires et pour tous leurs proches.',
    services: {
      moving: {
        title: 'Déménagement',
        description: 'Prendre vos repères dans une nouvelle communauté',
      },
      separations: {
        title: 'Absences',
        description: 'Du soutien avant, pendant et après l’éloignement',
      },
      socialWork: {
        title: 'Travail social',
        description: 'Quelqu’un à qui parler quand ça devient lourd',
      },
    },
    contact: 'Écrire au centre',
  },
  privacy: {
    title: 'Confidentialité',
    heading: 'Tout reste sur ce téléphone',
    summary:
      'Vos dates, votre photo, vos listes et votre registre de colis ne sont transmis ni à nous ni à personne. Ils sont aussi exclus des sauvegardes\u00a0: sur un nouveau téléphone, vous repartez à zéro.',
    details: 'Confidentialité et autorisations',
    noTracking: 'Aucun compte, aucune publicité, aucun suivi.',
    permissionsTitle: 'Ce que Porchlight peut demander',
    permissions: {
      location: {
        title: 'Position',
        description:
          'Lue une fois pour trier les centres par distance. Jamais conservée ni transmise.',
      },
      calendar: {
        title: 'Calendrier',
        description:
          'Seulement pour ajouter l’activité de votre choix. Votre calendrier n’est jamais lu.',
      },
      photos: {
        title: 'Photos',
        description: 'Seulement celle de votre décompte, sans ses données de localisation.',
      },
      notifications: {
        title: 'Notifications',
        description: 'Pour les rappels créés sur ce téléphone. Ils n’affichent ni date ni nom.',
      },
    },
    openSettings: 'Modifier dans les réglages',
    connectionsTitle: 'Quand Porchlight se connecte',
    connections: {
      content: {
        title: 'Le contenu du centre',
        description:
          'Pour télécharger conseils, centres et activités. Tout le monde reçoit les mêmes.',
      },
      map: {
        title: 'La carte des centres',
        description:
          'Les images viennent de Mapbox. La carte montre les centres, jamais votre position.',
      },
      links: {
        title: 'Les liens et PDF que vous ouvrez',
        description: 'Ces sites ont leur propre politique de confidentialité.',
      },
    },
    connectionsNote: 'Comme tout site Web, ces serveurs peuvent voir votre adresse IP.',
  },
  credits: {
    title: 'Crédits',
    sources: {
      geoNames: {
        title: 'GeoNames',
        description: 'Emplacement des zones postales et des villes · CC BY 4.0',
      },
      mapbox: { title: 'Mapbox', description: 'Images de la carte · © Mapbox' },
      openStreetMap: {
        title: 'OpenStreetMap',
        description: 'Données de la carte · © les contributeurs d’OpenStreetMap',
      },
      figtree: { title: 'Figtree', description: 'Police · SIL Open Font License 1.1' },
      lucide: { title: 'Lucide', description: 'Icônes · licence ISC' },
    },
  },
  disclaimer:
    'Porchlight n’est ni affiliée aux Forces armées canadiennes, au ministère de la Défense nationale ou au gouvernement du Canada, ni approuvée par eux.',
};
