import { useMemo, useRef } from 'react';

import type { ParcelStatus } from '@/domain/parcel';
import { useApplication } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Each action offers an undo. A returned promise resolves to whether the write succeeded. */
export type ParcelActions = {
  changeStatus: (parcelId: string, status: ParcelStatus) => Promise<boolean>;
  markReceived: (parcelId: string) => void;
  deleteParcel: (parcelId: string) => Promise<boolean>;
};

/** The result is referentially stable, for the memoized rows. */
export function useParcelActions(): ParcelActions {
  const { adapters, stores, i18n } = useApplication();
  const awaitWrite = useWrite();
  const isThrottledRef = useRef(false);

  return useMemo(() => {
    const { setParcelStatus, deleteParcel } = stores.parcels.getState();
    const { showToast } = stores.toasts.getState();

    async function setStatusWithUndo(parcelId: string, status: ParcelStatus): Promise<void> {
      const undoChange = await setParcelStatus(parcelId, status);
      if (undoChange) showToast(i18n.t(`parcels.statusChanged.${status}`), undoChange);
    }

    async function deleteWithUndo(parcelId: string): Promise<void> {
      const undoDeletion = await deleteParcel(parcelId);
      if (undoDeletion) showToast(i18n.t('parcels.deleted'), undoDeletion);
    }

    return {
      changeStatus: (parcelId, status) => awaitWrite(setStatusWithUndo(parcelId, status)),
      markReceived(parcelId) {
        // The row moves at once, so the second tap of a double tap hits the next row's button.
        if (isThrottledRef.current) return;
        isThrottledRef.current = true;
        setTimeout(() => (isThrottledRef.current = false), DOUBLE_TAP_INTERVAL_MS);
        adapters.system.playHaptic();
        void awaitWrite(setStatusWithUndo(parcelId, 'received'));
      },
      deleteParcel: (parcelId) => awaitWrite(deleteWithUndo(parcelId)),
    };
  }, [adapters, awaitWrite, i18n, stores]);
}
