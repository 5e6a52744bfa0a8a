// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/preferences';
import { english } from '@/locales/en';
import { french } from '@/locales/fr';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, `init` and `changeLanguage` take effect before they return.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: english }, fr: { translation: french } },
    interpolation: { escapeValue: false },
  });
  return instance;
}
