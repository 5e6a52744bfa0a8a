import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeInput } from '@/components/ui/date-time-input';
import { Field } from '@/components/ui/field';
import type { DeploymentFormValues } from '@/domain/deployment-form';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-environment';

type DeploymentDateFieldProps = {
  control: Control<DeploymentFormValues>;
  name: 'startAt' | 'returnAt';
  hasTimeInput?: boolean;
};

export function DeploymentDateField({
  control,
  name,
  hasTimeInput = false,
}: DeploymentDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const startAt = useWatch({ control, name: 'startAt' });
  // The rules that compare the two dates report on `returnAt`.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'returnAt' } });
  const suggestedDate = startAt && toLocalDate(startAt) > today ? toLocalDate(startAt) : today;

  return (
    <Field label={t(`clock.fields.${name}.label`)} errorKey={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        <DateTimeInput
          mode="date"
          label={t(`clock.fields.${name}.date`)}
          value={field.value}
          suggestedValue={parseLocalDate(suggestedDate)}
          isInvalid={fieldState.invalid}
          className="shrink grow-[9] basis-[12rem]"
          onChange={field.onChange}
          onClear={() => field.onChange(null)}
        />
        {hasTimeInput && field.value && (
          <DateTimeInput
            mode="time"
            label={t(`clock.fields.${name}.time`)}
            value={field.value}
            className="grow basis-[8.5rem]"
            onChange={field.onChange}
          />
        )}
      </View>
    </Field>
  );
}
