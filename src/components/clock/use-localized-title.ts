import { useTranslation } from 'react-i18next';

import { ROLES } from '@/domain/deployment';
import { LANGUAGES } from '@/domain/preferences';

/**
 * Returns a function that translates a default title, which is stored in the language in use when
 * it was saved, into the current language. Any other `storedTitle` is returned unchanged.
 */
export function useLocalizedTitle(): (storedTitle: string) => string {
  const { t } = useTranslation();

  return (storedTitle) => {
    const titleRole = ROLES.find((role) =>
      LANGUAGES.some((lng) => t(`clock.defaultTitle.${role}`, { lng }) === storedTitle),
    );
    return titleRole ? t(`clock.defaultTitle.${titleRole}`) : storedTitle;
  };
}
