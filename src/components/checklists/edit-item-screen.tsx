import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/form-screen';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { ChecklistItem } from '@/domain/checklist';
import { checklistItemFormSchema } from '@/domain/checklist-forms';
import { useAppStore } from '@/hooks/use-application';
import { useFormCompletion } from '@/hooks/use-form-completion';

import { DueDateField } from './due-date-field';
import { useUndoableDeletions } from './use-undoable-deletions';

type EditItemScreenProps = { checklistId: string; item: ChecklistItem };

export function EditItemScreen({ checklistId, item }: EditItemScreenProps): ReactElement {
  const { t } = useTranslation();
  const updateItem = useAppStore('checklists', (state) => state.updateItem);
  const { deleteItem } = useUndoableDeletions();
  const { isCompleted, completeForm } = useFormCompletion();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(checklistItemFormSchema),
    defaultValues: { text: item.text, dueDate: item.dueDate, note: item.note ?? '' },
  });

  return (
    <FormScreen
      title={t('checklists.item.edit')}
      hasUnsavedChanges={formState.isDirty && !isCompleted}
      onSubmit={handleSubmit((changes) =>
        completeForm(() => updateItem(checklistId, item.id, changes)),
      )}
    >
      <TextField
        multiline
        control={control}
        name="text"
        label={t('checklists.item.text')}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DueDateField
            value={field.value}
            errorKey={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('checklists.item.note')}
        className="max-h-60 min-h-32"
      />
      <Button
        label={t('checklists.item.delete')}
        icon={Trash2}
        variant="destructive"
        className="mt-3"
        onPress={() => void completeForm(() => deleteItem(checklistId, item.id))}
      />
    </FormScreen>
  );
}
