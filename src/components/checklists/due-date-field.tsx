import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateTimeInput } from '@/components/ui/date-time-input';
import { Field } from '@/components/ui/field';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-environment';

const PRESETS = [
  { name: 'today', dayOffset: 0 },
  { name: 'tomorrow', dayOffset: 1 },
  { name: 'nextWeek', dayOffset: 7 },
] as const;

type DueDateFieldProps = {
  value: LocalDate | null;
  errorKey?: string;
  onChange: (value: LocalDate | null) => void;
};

export function DueDateField({ value, errorKey, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = parseLocalDate(useToday());
  const label = t('checklists.item.dueDate');

  return (
    <Field label={label} errorKey={errorKey}>
      <DateTimeInput
        mode="date"
        label={label}
        value={value ? parseLocalDate(value) : null}
        onChange={(date) => onChange(toLocalDate(date))}
        onClear={() => onChange(null)}
      />
      <View className="flex-row flex-wrap gap-2 pt-0.5">
        {PRESETS.map(({ name, dayOffset }) => (
          <Button
            key={name}
            label={t(`checklists.due.presets.${name}`)}
            variant="secondary"
            className="grow"
            onPress={() => onChange(toLocalDate(addDays(today, dayOffset)))}
          />
        ))}
      </View>
    </Field>
  );
}
