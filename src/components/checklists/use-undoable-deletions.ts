import { useApplication } from '@/hooks/use-application';

type UndoableDeletions = {
  deleteChecklist: (checklistId: string) => Promise<void>;
  deleteItem: (checklistId: string, itemId: string) => Promise<void>;
};

/** Returns writes that delete at once and then offer Undo in a toast. */
export function useUndoableDeletions(): UndoableDeletions {
  const { stores, i18n } = useApplication();
  const { checklists, toasts } = stores;

  return {
    async deleteChecklist(checklistId) {
      const undoDeletion = await checklists.getState().deleteChecklist(checklistId);
      if (undoDeletion) toasts.getState().showToast(i18n.t('checklists.deleted'), undoDeletion);
    },
    async deleteItem(checklistId, itemId) {
      const undoDeletion = await checklists.getState().deleteItem(checklistId, itemId);
      if (undoDeletion) {
        toasts.getState().showToast(i18n.t('checklists.item.deleted'), undoDeletion);
      }
    },
  };
}
