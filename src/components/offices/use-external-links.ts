import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Office } from '@/domain/content/item-schemas';
import { buildDirectionsUrl } from '@/domain/offices/directions';
import { useAdapters, useAppStore } from '@/hooks/use-application';

const MAPS_APP = Platform.OS === 'ios' ? 'apple' : 'google';

type ExternalLinks = {
  openDirections: (office: Office) => void;
  openWebsite: (url: string) => void;
};

/** Hands links to the system's maps app and browser, and tells the user when there is none. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useAppStore('toasts', (state) => state.showToast);

  async function openUrl(url: string, failureMessage: string): Promise<void> {
    if (!(await system.openUrl(url))) showToast(failureMessage);
  }

  return {
    openDirections: (office) =>
      void openUrl(buildDirectionsUrl(office, MAPS_APP), t('offices.noMapsApp')),
    openWebsite: (url) => void openUrl(url, t('offices.noBrowser')),
  };
}
