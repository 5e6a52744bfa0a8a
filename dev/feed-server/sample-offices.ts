import type { Office } from '@/domain/content/item-schemas';

/** Fictional offices with every field. The first is 3 km from the simulated device's default position. */
export const SAMPLE_OFFICES: Office[] = [
  {
    id: 'sample-harbour',
    name: 'Harbour Sample Centre',
    latitude: 44.6615,
    longitude: -63.6075,
    address: '100 Example Street',
    city: 'Halifax',
    province: 'NS',
    postalCode: 'B3L 0Z0',
    phone: '902-555-0142',
    website: 'https://harbour.example.org/',
    hours: 'Monday to Friday, 8 a.m. to 6 p.m.\nSaturday, 9 a.m. to noon',
    services: ['Deployment support', 'Relocation', 'Social work'],
    translations: {
      fr: {
        name: 'Centre fictif du Havre',
        address: '100, rue de l’Exemple',
        website: 'https://harbour.example.org/fr/',
        hours: 'Du lundi au vendredi, de 8 h à 18 h\nLe samedi, de 9 h à midi',
        services: ['Soutien au déploiement', 'Réinstallation', 'Travail social'],
      },
    },
  },
  {
    id: 'sample-riverbend',
    name: 'Riverbend Sample Centre',
    latitude: 46.0945,
    longitude: -64.7965,
    address: '25 Example Avenue',
    city: 'Moncton',
    province: 'NB',
    postalCode: 'E1C 0Z0',
    phone: '506-555-0100 ext. 5195',
    website: 'https://riverbend.example.org/',
    hours: 'Weekdays, 8:30 a.m. to 4:30 p.m.',
    services: ['Deployment support', 'Emergency child care', 'Second-language classes'],
    translations: {
      fr: {
        name: 'Centre fictif du Coude',
        address: '25, avenue de l’Exemple',
        hours: 'En semaine, de 8 h 30 à 16 h 30',
        services: ['Soutien au déploiement', 'Garde d’urgence', 'Cours de langue seconde'],
      },
    },
  },
  {
    id: 'sample-prairie',
    name: 'Prairie Sample Centre',
    latitude: 52.1324,
    longitude: -106.6689,
    address: '8 Example Crescent',
    city: 'Saskatoon',
    province: 'SK',
    postalCode: 'S7K 0Z0',
    phone: '306-555-0177',
    website: 'https://prairie.example.org/',
    hours: 'Tuesday to Saturday, 9 a.m. to 5 p.m.',
    services: ['Reserve family outreach', 'Parcel drop-off', 'Employment help', 'Youth programs'],
    translations: {
      fr: {
        name: 'Centre fictif des Prairies',
        address: '8, croissant de l’Exemple',
        hours: 'Du mardi au samedi, de 9 h à 17 h',
        services: [
          'Liaison avec les familles de réservistes',
          'Dépôt de colis',
          'Aide à l’emploi',
          'Programmes jeunesse',
        ],
      },
    },
  },
];
