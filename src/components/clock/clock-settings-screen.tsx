import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/form-screen';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { ROLES } from '@/domain/deployment';
import { useAppStore } from '@/hooks/use-application';
import { useRole } from '@/hooks/use-deployment';
import { useFormCompletion } from '@/hooks/use-form-completion';

import { ClockModeField } from './clock-mode-field';
import { DeploymentDateField } from './deployment-date-field';
import { PhotoField } from './photo-field';
import { useDeploymentForm } from './use-deployment-form';

export function ClockSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { deployment, saveDeployment, deleteDeployment } = useAppStore(
    'deployment',
    (state) => state,
  );
  const { control, formState, handleSubmit } = useDeploymentForm(deployment, useRole());
  const { isCompleted, completeForm } = useFormCompletion();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <FormScreen
      title={t('clock.settingsTitle')}
      hasUnsavedChanges={formState.isDirty && !isCompleted}
      onSubmit={handleSubmit((values) => completeForm(() => saveDeployment(values)))}
    >
      <TextField
        control={control}
        name="title"
        label={t('clock.fields.title')}
        returnKeyType="done"
      />
      <DeploymentDateField control={control} name="startAt" hasTimeInput />
      <DeploymentDateField control={control} name="returnAt" hasTimeInput />
      <ClockModeField control={control} />
      <PhotoField control={control} />
      <Field label={t('clock.fields.role')}>
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <SegmentedControl
              label={t('clock.fields.role')}
              options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      {deployment && (
        <Button
          label={t('clock.delete.action')}
          icon={Trash2}
          variant="destructive"
          className="mt-3"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isDeleteSheetOpen}
        title={t('clock.delete.title')}
        message={t('clock.delete.message')}
        actions={[
          {
            label: t('common.delete'),
            variant: 'destructive',
            onPress: () => void completeForm(deleteDeployment),
          },
        ]}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </FormScreen>
  );
}
