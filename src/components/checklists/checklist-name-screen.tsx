import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/form-screen';
import { TextField } from '@/components/ui/text-field';
import type { Checklist } from '@/domain/checklist';
import { checklistNameFormSchema } from '@/domain/checklist-forms';
import { useAppStore } from '@/hooks/use-application';
import { useFormCompletion } from '@/hooks/use-form-completion';

import { openCreatedChecklist } from './checklist-navigation';

/** Renames `checklist`, or creates a blank checklist when it is absent. */
export function ChecklistNameScreen({ checklist }: { checklist?: Checklist }): ReactElement {
  const { t } = useTranslation();
  const { createChecklist, renameChecklist } = useAppStore('checklists', (state) => state);
  const { isCompleted, completeForm } = useFormCompletion();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(checklistNameFormSchema),
    defaultValues: { name: checklist?.name ?? '' },
  });

  const submitForm = handleSubmit(({ name }) =>
    checklist
      ? completeForm(() => renameChecklist(checklist.id, name))
      : completeForm(() => createChecklist(name), openCreatedChecklist),
  );

  return (
    <FormScreen
      title={t(checklist ? 'checklists.renameTitle' : 'checklists.blank.title')}
      submitLabel={t(checklist ? 'common.save' : 'checklists.create')}
      hasUnsavedChanges={formState.isDirty && !isCompleted}
      onSubmit={submitForm}
    >
      <TextField
        autoFocus
        control={control}
        name="name"
        label={t('checklists.name')}
        placeholder={t('checklists.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
