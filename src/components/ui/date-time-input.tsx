import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseLocalDate } from '@/domain/local-date';
import { useAdapters } from '@/hooks/use-application';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type DateTimeInputProps = {
  mode: 'date' | 'time';
  /** The accessible name and the picker's title. */
  label: string;
  value: Date | null;
  /** Where the picker opens while `value` is null. The default is today at noon. */
  suggestedValue?: Date;
  onChange: (value: Date) => void;
  /** Makes the value removable. */
  onClear?: () => void;
  isInvalid?: boolean;
  className?: string;
};

/** Shows a date or a time, and opens the phone's picker to change it. */
export function DateTimeInput({
  mode,
  label,
  value,
  suggestedValue,
  onChange,
  onClear,
  isInvalid = false,
  className,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value
    ? formatDate(value, mode === 'date' ? 'fullDate' : 'time')
    : t('common.chooseDate');

  return (
    <View
      className={mergeClassNames(
        'flex-row rounded-md border border-input bg-card',
        isInvalid && 'border-2 border-destructive',
        className,
      )}
    >
      <Touchable
        aria-label={`${label}, ${valueText}`}
        className="shrink grow flex-row items-center gap-2 px-3 py-2"
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon icon={mode === 'date' ? Calendar : Clock} color="muted-foreground" size={18} />
        <Text className={mergeClassNames('shrink', !value && 'text-muted-foreground')}>
          {valueText}
        </Text>
      </Touchable>
      <DateTimePicker
        isOpen={isPickerOpen}
        mode={mode}
        title={label}
        initialValue={value ?? suggestedValue ?? parseLocalDate(today)}
        onConfirm={onChange}
        onClear={value ? onClear : undefined}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
