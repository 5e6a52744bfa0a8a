import { useTranslation } from 'react-i18next';

import { logError } from '@/lib/logger';

import { useAdapters, useAppStore } from './use-application';

/** Returns a function that opens the app's system settings, and tells the user when it cannot. */
export function useOpenSettings(): () => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useAppStore('toasts', (state) => state.showToast);

  return () => {
    system.openSettings().catch((error: unknown) => {
      logError('openSettings failed', error);
      showToast(t('settings.cannotOpenPhoneSettings'));
    });
  };
}
