import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/form-screen';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import type { Parcel } from '@/domain/parcel';
import { useAppStore } from '@/hooks/use-application';
import { useFormCompletion } from '@/hooks/use-form-completion';

import { StatusControl } from './status-control';
import { useParcelForm } from './use-parcel-form';

export function ParcelFormScreen({ parcel }: { parcel?: Parcel }): ReactElement {
  const { t } = useTranslation();
  const { addParcel, saveParcel } = useAppStore('parcels', (state) => state);
  const { control, formState, handleSubmit, setFocus } = useParcelForm(parcel);
  const { isCompleted, completeForm } = useFormCompletion();

  return (
    <FormScreen
      title={parcel ? t('parcels.edit') : t('parcels.add')}
      hasUnsavedChanges={formState.isDirty && !isCompleted}
      onSubmit={handleSubmit((fields) =>
        completeForm(() => (parcel ? saveParcel({ ...parcel, ...fields }) : addParcel(fields))),
      )}
    >
      <TextField
        control={control}
        name="contents"
        label={t('parcels.fields.contents')}
        placeholder={t('parcels.fields.contentsPlaceholder')}
        autoFocus={!parcel}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('weightKg')}
      />
      <Controller
        control={control}
        name="sentOn"
        render={({ field, fieldState }) => (
          <Field label={t('parcels.fields.sentOn')} errorKey={fieldState.error?.message}>
            <DateTimeInput
              mode="date"
              label={t('parcels.fields.sentOn')}
              value={parseLocalDate(field.value)}
              isInvalid={fieldState.invalid}
              onChange={(date) => field.onChange(toLocalDate(date))}
            />
          </Field>
        )}
      />
      <TextField
        control={control}
        name="weightKg"
        label={t('parcels.fields.weight')}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="trackingNumber"
        label={t('parcels.fields.trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label={t('parcels.fields.status')}>
        <Controller
          control={control}
          name="status"
          render={({ field }) => <StatusControl status={field.value} onChange={field.onChange} />}
        />
      </Field>
    </FormScreen>
  );
}
