import { useCallback } from 'react';

import { logError } from '@/lib/logger';

import { useApplication } from './use-application';

/**
 * Returns the function through which every screen awaits a store's write. It resolves to whether
 * `write` succeeded, and tells the user when it did not.
 */
export function useWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { stores, i18n } = useApplication();

  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        logError('Write failed', error);
        stores.toasts.getState().showToast(i18n.t('common.writeFailed'));
        return false;
      }
    },
    [stores, i18n],
  );
}
