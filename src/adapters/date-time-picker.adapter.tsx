import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PickerSheet } from '@/components/ui/picker-sheet';
import { useFormatters } from '@/hooks/use-formatters';
import { useThemeColor } from '@/hooks/use-theme-color';
import { logError } from '@/lib/logger';
import type { DateTimePickerProps } from '@/types/date-time-picker';

function AndroidPicker({
  isOpen,
  mode,
  initialValue,
  onConfirm,
  onClear,
  onClose,
}: DateTimePickerProps): null {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      neutralButton: onClear && { label: t('common.clearDate') },
      onValueChange: (_event, value) => {
        onConfirm(value);
        onClose();
      },
      onNeutralButtonPress: () => {
        onClear?.();
        onClose();
      },
      onDismiss: onClose,
      // Without `onClose`, `isOpen` would stay true and the field could not open the dialog again.
      onError: (error) => {
        logError('DateTimePickerAndroid.open failed', error);
        onClose();
      },
    });
  });

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { locale } = useFormatters();
  const accentColor = useThemeColor('primary');

  return (
    <PickerSheet
      {...props}
      renderPicker={(value, setValue) => (
        <NativeDateTimePicker
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          accentColor={accentColor}
          value={value}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
        />
      )}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
