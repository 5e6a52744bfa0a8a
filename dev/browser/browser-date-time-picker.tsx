import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import { PickerSheet } from '@/components/ui/picker-sheet';
import { toLocalDate } from '@/domain/local-date';
import type { DateTimePickerProps } from '@/types/date-time-picker';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title } = props;

  function renderInput(value: Date, setValue: (value: Date) => void): ReactElement {
    const parts = { date: toLocalDate(value), time: lightFormat(value, 'HH:mm') };
    return (
      <input
        type={mode}
        aria-label={title}
        defaultValue={parts[mode]}
        className="min-h-16 w-full rounded-md border border-input bg-card px-4 font-semibold text-xl text-foreground dark:scheme-dark"
        onChange={({ target }) => {
          const nextParts = { ...parts, [mode]: target.value };
          const nextValue = new Date(`${nextParts.date}T${nextParts.time}`);
          if (isValid(nextValue)) setValue(nextValue);
        }}
      />
    );
  }

  return <PickerSheet {...props} renderPicker={renderInput} />;
}
