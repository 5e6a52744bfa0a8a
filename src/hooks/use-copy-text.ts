import { useTranslation } from 'react-i18next';

import { logError } from '@/lib/logger';

import { useAdapters, useAppStore } from './use-application';

/** Returns a function that copies `text` to the clipboard and then shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useAppStore('toasts', (state) => state.showToast);

  return (text, confirmation) => {
    system.copyText(text).then(
      () => showToast(confirmation),
      (error: unknown) => {
        logError('copyText failed', error);
        showToast(t('common.copyFailed'));
      },
    );
  };
}
