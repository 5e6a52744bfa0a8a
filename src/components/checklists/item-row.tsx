import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ChecklistItem } from '@/domain/checklist';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';
import { mergeClassNames } from '@/lib/class-names';

import { useChecklistItem } from './use-checklist';
import { useDueLabel } from './use-due-label';
import { useUndoableDeletions } from './use-undoable-deletions';

type ItemControlProps = { checklistId: string; item: ChecklistItem };

function ItemCheckbox({ checklistId, item }: ItemControlProps): ReactElement {
  const { system } = useAdapters();
  const awaitWrite = useWrite();
  const updateItem = useAppStore('checklists', (state) => state.updateItem);

  return (
    <Touchable
      role="checkbox"
      aria-label={item.text}
      aria-checked={item.done}
      className="justify-center pr-3 pl-3.5"
      onPress={() => {
        system.playHaptic();
        void awaitWrite(updateItem(checklistId, item.id, { done: !item.done }));
      }}
    >
      <View
        className={mergeClassNames(
          'size-6.5 items-center justify-center rounded-full border-2',
          item.done ? 'border-primary bg-primary' : 'border-input',
        )}
      >
        {item.done && <Icon icon={Check} color="primary-foreground" size={16} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

function ItemDetails({ checklistId, item }: ItemControlProps): ReactElement {
  const { t } = useTranslation();
  const dueLabel = useDueLabel(item);
  const editLabel = t('checklists.item.editNamed', { text: item.text });

  return (
    <Touchable
      aria-label={[editLabel, dueLabel?.text, item.note].filter(Boolean).join(', ')}
      className="min-h-13 flex-1 justify-center py-2.5"
      onPress={() =>
        router.navigate({
          pathname: '/checklists/[id]/items/[itemId]',
          params: { id: checklistId, itemId: item.id },
        })
      }
    >
      <Text
        className={mergeClassNames(
          'font-medium leading-snug',
          item.done && 'text-muted-foreground line-through',
        )}
      >
        {item.text}
      </Text>
      {dueLabel && (
        <Text variant="secondary" className={dueLabel.className}>
          {dueLabel.text}
        </Text>
      )}
      {item.note ? (
        <Text variant="secondary" numberOfLines={2}>
          {item.note}
        </Text>
      ) : null}
    </Touchable>
  );
}

type ItemRowProps = {
  checklistId: string;
  itemId: string;
  onOpenMenu: (item: ChecklistItem) => void;
};

/** Subscribes to its own item, so that a change to the item re-renders no other row. */
export const ItemRow = memo(function ItemRow({
  checklistId,
  itemId,
  onOpenMenu,
}: ItemRowProps): ReactElement | null {
  const { t } = useTranslation();
  const awaitWrite = useWrite();
  const { deleteItem } = useUndoableDeletions();
  const item = useChecklistItem(checklistId, itemId);
  if (!item) return null;

  return (
    <SwipeToDelete itemId={itemId} onDelete={() => awaitWrite(deleteItem(checklistId, itemId))}>
      <View className="mx-3.5 h-px bg-border" />
      <View className="flex-row">
        <ItemCheckbox checklistId={checklistId} item={item} />
        <ItemDetails checklistId={checklistId} item={item} />
        <Sortable.Handle>
          <IconButton
            icon={GripVertical}
            iconSize={20}
            color="input"
            label={t('checklists.item.actions', { text: item.text })}
            className="grow"
            onPress={() => onOpenMenu(item)}
          />
        </Sortable.Handle>
      </View>
    </SwipeToDelete>
  );
});
