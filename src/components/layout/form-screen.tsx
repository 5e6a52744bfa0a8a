import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';

import { Screen } from './screen';
import { StackHeader } from './screen-header';
import { ScrollBody } from './scroll-body';

type FormScreenProps = {
  title: string;
  submitLabel?: string;
  /** While true, leaving by any route asks for confirmation. */
  hasUnsavedChanges: boolean;
  onSubmit: () => Promise<unknown>;
  children: ReactNode;
};

export function FormScreen({
  title,
  submitLabel,
  hasUnsavedChanges,
  onSubmit,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={() => void onSubmit()} />}
    >
      <ScrollBody>{children}</ScrollBody>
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
    </Screen>
  );
}
