import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';

/** While `isActive`, leaving the screen by any route asks for confirmation. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <ActionSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[
        {
          label: t('common.discard.confirm'),
          variant: 'destructive',
          onPress: () => blockedAction && navigation.dispatch(blockedAction),
        },
      ]}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(null)}
    />
  );
}
