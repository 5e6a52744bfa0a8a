import type { Language } from '@/domain/preferences';

export type Worksheet = { heading: string; introduction: string; steps: string[] };

type SamplePdfText = { publisher: string; notice: string; notes: string; worksheets: Worksheet[] };

/** The text that every sample PDF shares. */
export const SAMPLE_PDF_TEXT: Record<Language, SamplePdfText> = {
  en: {
    publisher: 'Harbourview Family Centre',
    notice: 'A fictional sample for the Porchlight preview. It is not advice.',
    notes: 'Our notes',
    worksheets: [
      {
        heading: 'Before the goodbye',
        introduction: 'Set aside one quiet evening and go through this page together.',
        steps: [
          'Name two people to call at any hour',
          'Put the important papers in one place',
          'Agree on what news to share',
          'Plan something for the first weekend',
        ],
      },
      {
        heading: 'While you are apart',
        introduction: 'Small routines carry a household through the long middle weeks.',
        steps: [
          'Keep one weekly tradition',
          'Write down the ordinary moments',
          'Say yes to one offer of help',
          'Mark the halfway day',
        ],
      },
      {
        heading: 'Home again',
        introduction: 'Everyone has changed a little. Leave room to catch up slowly.',
        steps: [
          'Keep the first days simple',
          'Decide when visitors can come',
          'Share out the chores again',
          'Check in after a month',
        ],
      },
    ],
  },
  fr: {
    publisher: 'Centre familial Harbourview',
    notice: 'Exemple fictif pour l’aperçu de Porchlight. Ce ne sont pas des conseils.',
    notes: 'Nos notes',
    worksheets: [
      {
        heading: 'Avant le départ',
        introduction: 'Réservez une soirée tranquille pour parcourir cette page ensemble.',
        steps: [
          'Nommer deux personnes à appeler',
          'Réunir les papiers importants',
          'Convenir des nouvelles à partager',
          'Prévoir la première fin de semaine',
        ],
      },
      {
        heading: 'Pendant l’absence',
        introduction: 'Les petites routines aident à traverser les longues semaines.',
        steps: [
          'Garder une tradition par semaine',
          'Noter les moments ordinaires',
          'Accepter une offre d’aide',
          'Souligner la mi-parcours',
        ],
      },
      {
        heading: 'Le retour',
        introduction: 'Tout le monde a un peu changé. Prenez le temps de vous retrouver.',
        steps: [
          'Simplifier les premiers jours',
          'Choisir le moment des visites',
          'Répartir les tâches de nouveau',
          'Faire le point après un mois',
        ],
      },
    ],
  },
};
