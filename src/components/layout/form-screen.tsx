import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { Screen } from './screen';
import { StackHeader } from './screen-header';
import { ScrollBody } from './scroll-body';
import { UnsavedChangesGuard } from './unsaved-changes-guard';

type FormScreenProps = {
  title: string;
  submitLabel?: string;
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

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={() => void onSubmit()} />}
    >
      <ScrollBody>{children}</ScrollBody>
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
