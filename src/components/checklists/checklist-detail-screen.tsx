import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { KeyboardSpacer } from '@/components/layout/keyboard-spacer';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { PAGE_PADDING } from '@/components/layout/scroll-body';
import { EmptyState } from '@/components/ui/empty-state';
import { findChecklist } from '@/domain/checklist';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

import { AddItemBar } from './add-item-bar';
import { ChecklistMenu } from './checklist-menu';
import { ChecklistSummary } from './checklist-summary';
import { ItemList } from './item-list';
import { useOpenChecklistDeletion } from './use-open-checklist-deletion';
import { useRowLimit } from './use-row-limit';

// The last row can scroll clear of a toast.
const CONTENT_STYLE = { ...PAGE_PADDING, paddingBottom: 64 };

type ChecklistDetailScreenProps = { checklistId: string; name: string };

/** Subscribes only to the item ids: the summary and each row read their own data. */
export function ChecklistDetailScreen({
  checklistId,
  name,
}: ChecklistDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const awaitWrite = useWrite();
  const addItems = useAppStore('checklists', (state) => state.addItems);
  const itemIds = useAppStore(
    'checklists',
    useShallow(
      (state) => findChecklist(state.checklists, checklistId)?.items.map(({ id }) => id) ?? [],
    ),
  );
  const { isDeleting, startDeletion } = useOpenChecklistDeletion(checklistId);
  const [isInitiallyEmpty] = useState(itemIds.length === 0);
  const rowLimit = useRowLimit(itemIds.length);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // Added rows are measured over several frames, so scrolling continues until the next interaction.
  const isAutoScrollingRef = useRef(false);

  async function handleAdd(texts: string[]): Promise<boolean> {
    const isSaved = await awaitWrite(addItems(checklistId, texts));
    isAutoScrollingRef.current = isSaved;
    if (isSaved) system.announceMessage(t('checklists.item.added', { count: texts.length }));
    return isSaved;
  }

  function scrollToAddedItems(): void {
    if (isAutoScrollingRef.current) scrollRef.current?.scrollToEnd();
  }

  function stopAutoScroll(): void {
    isAutoScrollingRef.current = false;
  }

  return (
    <Screen
      header={
        <StackHeader>
          <ChecklistMenu checklistId={checklistId} name={name} onDelete={startDeletion} />
        </StackHeader>
      }
      footer={
        <AddItemBar
          autoFocus={isInitiallyEmpty}
          isDraftGuarded={!isDeleting}
          onAdd={handleAdd}
          onBlur={stopAutoScroll}
        />
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        testID="checklist-items"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        onContentSizeChange={scrollToAddedItems}
        onTouchStart={stopAutoScroll}
        onScrollBeginDrag={() => Keyboard.dismiss()}
      >
        <ChecklistSummary checklistId={checklistId} />
        {itemIds.length > 0 ? (
          <ItemList
            checklistId={checklistId}
            itemIds={itemIds.slice(0, rowLimit)}
            scrollRef={scrollRef}
          />
        ) : (
          <EmptyState
            icon={ListPlus}
            title={t('checklists.item.emptyTitle')}
            message={t('checklists.item.emptyMessage')}
          />
        )}
      </Animated.ScrollView>
      <KeyboardSpacer />
    </Screen>
  );
}
