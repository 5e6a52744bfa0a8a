import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { Card } from '@/components/ui/card';
import { type ChecklistItem, findChecklist } from '@/domain/checklist';
import { useApplication, useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

import { ItemMenu, type ItemMenuState } from './item-menu';
import { ItemRow } from './item-row';

// A finger may move this far during the hold that starts a drag.
const DRAG_TOLERANCE_POINTS = 12;

type ItemListProps = {
  checklistId: string;
  itemIds: string[];
  /** The enclosing scroll view, which scrolls when a drag nears its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
};

export function ItemList({ checklistId, itemIds, scrollRef }: ItemListProps): ReactElement {
  const { adapters, stores } = useApplication();
  const awaitWrite = useWrite();
  const moveItem = useAppStore('checklists', (state) => state.moveItem);
  const [menuState, setMenuState] = useState<ItemMenuState | null>(null);
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const openMenu = useCallback(
    (item: ChecklistItem) => {
      const items =
        findChecklist(stores.checklists.getState().checklists, checklistId)?.items ?? [];
      const index = items.findIndex(({ id }) => id === item.id);
      setMenuState({ item, index, itemCount: items.length, isOpen: true });
    },
    [stores, checklistId],
  );

  const renderItem = useCallback<SortableGridRenderItem<string>>(
    ({ item: itemId }) => (
      <ItemRow checklistId={checklistId} itemId={itemId} onOpenMenu={openMenu} />
    ),
    [checklistId, openMenu],
  );

  async function saveDrag({
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<string>): Promise<void> {
    if (fromIndex === toIndex) return;
    const isSaved = await awaitWrite(moveItem(checklistId, key, toIndex));
    if (!isSaved) setFailedMoveCount((count) => count + 1);
  }

  return (
    <Card className="overflow-hidden p-0">
      {/* The negative margin clips the divider of whichever row is first, during a drag too. */}
      <View className="-mt-px">
        <Sortable.Grid
          // The grid keeps a dragged order until `data` changes, so a failed write remounts it.
          key={failedMoveCount}
          customHandle
          data={itemIds}
          renderItem={renderItem}
          scrollableRef={scrollRef}
          overDrag="none"
          activeItemScale={1.02}
          inactiveItemOpacity={0.6}
          enableActiveItemSnap={false}
          dragActivationFailOffset={DRAG_TOLERANCE_POINTS}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => adapters.system.playHaptic()}
          onOrderChange={() => adapters.system.playHaptic()}
          onDragEnd={(drag) => void saveDrag(drag)}
        />
      </View>
      {menuState && (
        <ItemMenu
          {...menuState}
          checklistId={checklistId}
          onClose={() => setMenuState({ ...menuState, isOpen: false })}
        />
      )}
    </Card>
  );
}
