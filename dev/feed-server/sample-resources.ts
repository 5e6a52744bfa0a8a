import type { Resource } from '@/domain/content/item-schemas';
import type { Language } from '@/domain/preferences';

import type { SamplePdf } from './build-sample-pdf';

type LocalizedText = Record<Language, string>;
type SampleGuide = { id: string; category: LocalizedText; title: LocalizedText; sizeBytes: number };

export const SAMPLE_PATH = '/samples';

const DEPLOYMENT_CATEGORY = { en: 'Deployment and separation', fr: 'Déploiement et séparation' };
const CHILDREN_CATEGORY = { en: 'Children and youth', fr: 'Enfants et jeunes' };

const SAMPLE_GUIDES: SampleGuide[] = [
  {
    id: 'sample-workbook',
    category: DEPLOYMENT_CATEGORY,
    title: { en: 'Family workbook (sample)', fr: 'Cahier de la famille (exemple)' },
    sizeBytes: 1_200_000,
  },
  {
    // Large enough to need confirmation on a cellular connection.
    id: 'sample-handbook',
    category: DEPLOYMENT_CATEGORY,
    title: { en: 'Deployment handbook (sample)', fr: 'Guide du déploiement (exemple)' },
    sizeBytes: 28_400_000,
  },
  {
    id: 'sample-activity-book',
    category: CHILDREN_CATEGORY,
    title: { en: 'Children’s activity book (sample)', fr: 'Cahier d’activités (exemple)' },
    sizeBytes: 640_000,
  },
];

function toSamplePdf({ id, title, sizeBytes }: SampleGuide, language: Language): SamplePdf {
  return { fileName: `${id}-${language}.pdf`, title: title[language], language, sizeBytes };
}

function toResource(guide: SampleGuide): Resource {
  function localizeGuide(language: Language): Pick<Resource, 'category' | 'title' | 'url'> {
    const { title, fileName } = toSamplePdf(guide, language);
    return { category: guide.category[language], title, url: `${SAMPLE_PATH}/${fileName}` };
  }
  const { id, sizeBytes } = guide;
  return {
    id,
    kind: 'pdf',
    sizeBytes,
    ...localizeGuide('en'),
    translations: { fr: localizeGuide('fr') },
  };
}

export const SAMPLE_PDFS: SamplePdf[] = [
  ...SAMPLE_GUIDES.flatMap((guide) => [toSamplePdf(guide, 'en'), toSamplePdf(guide, 'fr')]),
  // Not in the feed: the sample web page links to it.
  {
    fileName: 'program-calendar.pdf',
    title: 'Program calendar (sample)',
    language: 'en',
    sizeBytes: 300_000,
  },
];

export const SAMPLE_RESOURCES: Resource[] = [
  ...SAMPLE_GUIDES.map(toResource),
  {
    id: 'sample-programs',
    kind: 'web',
    category: DEPLOYMENT_CATEGORY.en,
    title: 'Centre programs (sample)',
    url: `${SAMPLE_PATH}/programs.html`,
    translations: {
      fr: { category: DEPLOYMENT_CATEGORY.fr, title: 'Programmes du centre (exemple en anglais)' },
    },
  },
];
