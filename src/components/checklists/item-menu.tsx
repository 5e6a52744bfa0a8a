import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import type { ChecklistItem } from '@/domain/checklist';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

import { useUndoableDeletions } from './use-undoable-deletions';

/** Captured when the menu opens, so that its content does not change while it closes. */
export type ItemMenuState = {
  item: ChecklistItem;
  index: number;
  itemCount: number;
  isOpen: boolean;
};

type ItemMenuProps = ItemMenuState & { checklistId: string; onClose: () => void };

/** The equivalents of the drag and the swipe that need no gesture. */
export function ItemMenu({
  checklistId,
  item,
  index,
  itemCount,
  isOpen,
  onClose,
}: ItemMenuProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const awaitWrite = useWrite();
  const moveItem = useAppStore('checklists', (state) => state.moveItem);
  const { deleteItem } = useUndoableDeletions();

  async function handleMove(toIndex: number): Promise<void> {
    if (await awaitWrite(moveItem(checklistId, item.id, toIndex))) {
      system.announceMessage(t('checklists.item.moved', { itemNumber: toIndex + 1, itemCount }));
    }
  }

  const moveActions = [
    { label: t('checklists.item.moveUp'), icon: ArrowUp, toIndex: index - 1 },
    { label: t('checklists.item.moveDown'), icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount)
    .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => void handleMove(toIndex) }));
  const deleteAction: SheetAction = {
    label: t('checklists.item.delete'),
    icon: Trash2,
    variant: 'destructive',
    onPress: () => void awaitWrite(deleteItem(checklistId, item.id)),
  };

  return (
    <ActionSheet
      isOpen={isOpen}
      title={item.text}
      message={itemCount > 1 ? t('checklists.item.dragHint') : undefined}
      actions={[...moveActions, deleteAction]}
      onClose={onClose}
    />
  );
}
