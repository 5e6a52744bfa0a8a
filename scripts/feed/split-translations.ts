import type { Language } from '@/domain/preferences';

/**
 * Converts side-by-side `{ en, fr }` values to the feed's form: English in the base fields, and
 * in `translations.fr` the fields whose French differs.
 */
export function splitTranslations(source: object): Record<string, unknown> {
  const baseFields: Record<string, unknown> = {};
  const frenchFields: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(source)) {
    const englishValue = selectLanguage(value, 'en');
    const frenchValue = selectLanguage(value, 'fr');
    baseFields[key] = englishValue;
    if (JSON.stringify(frenchValue) !== JSON.stringify(englishValue)) {
      frenchFields[key] = frenchValue;
    }
  }
  if (Object.keys(frenchFields).length === 0) return baseFields;
  return { ...baseFields, translations: { fr: frenchFields } };
}

function selectLanguage(value: unknown, language: Language): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((element) => selectLanguage(element, language));
  if ('en' in value && 'fr' in value) return value[language];
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, selectLanguage(fieldValue, language)]),
  );
}
