import { useTranslation } from 'react-i18next';

import type { ParcelStatus } from '@/domain/parcel';
import { useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

/** Each action offers an undo, and resolves to whether its write succeeded. */
type ParcelActions = {
  changeStatus: (status: ParcelStatus) => Promise<boolean>;
  removeParcel: () => Promise<boolean>;
};

export function useParcelActions(parcelId: string): ParcelActions {
  const { t } = useTranslation();
  const saveParcel = useAppStore('parcels', (state) => state.saveParcel);
  const setParcelStatus = useAppStore('parcels', (state) => state.setParcelStatus);
  const deleteParcel = useAppStore('parcels', (state) => state.deleteParcel);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const awaitWrite = useWrite();

  async function setStatusWithUndo(status: ParcelStatus): Promise<void> {
    const previousStatus = await setParcelStatus(parcelId, status);
    if (!previousStatus) return;
    showToast(t(`parcels.statusChanged.${status}`), async () => {
      await setParcelStatus(parcelId, previousStatus);
    });
  }

  async function deleteWithUndo(): Promise<void> {
    const deletedParcel = await deleteParcel(parcelId);
    if (deletedParcel) showToast(t('parcels.deleted'), () => saveParcel(deletedParcel));
  }

  return {
    changeStatus: (status) => awaitWrite(setStatusWithUndo(status)),
    removeParcel: () => awaitWrite(deleteWithUndo()),
  };
}
