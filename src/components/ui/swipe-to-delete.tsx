import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAdapters } from '@/hooks/use-application';

import { Icon } from './icon';
import { Text } from './text';

const DELETE_THRESHOLD_POINTS = 110;

type SwipeToDeleteProps = {
  itemId: string;
  /** Resolves to whether the item was deleted; the row slides back when it was not. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
};

/** Deletes on a swipe to the left. The screen also needs a way to delete without the gesture. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { system } = useAdapters();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A recycled list row would inherit the swipe position of its previous item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function handleSwipe(): Promise<void> {
    system.playHaptic();
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD_POINTS}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableWillOpen={() => void handleSwipe()}
    >
      <View className="bg-card">{children}</View>
    </Swipeable>
  );
}

function DeleteBackground(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-destructive-container px-4"
    >
      <Icon icon={Trash2} color="destructive" />
      <Text variant="label" className="text-destructive">
        {t('common.delete')}
      </Text>
    </View>
  );
}
