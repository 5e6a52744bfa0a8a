import { createElement } from 'react';

import type { DateTimePickerProps } from '@/types/date-time-picker';

/** A host element that carries the picker's callbacks, for `pickDate` to fire. */
export function TestDateTimePicker(props: DateTimePickerProps) {
  return props.isOpen
    ? createElement('DateTimePicker', { testID: 'date-time-picker', ...props })
    : null;
}
