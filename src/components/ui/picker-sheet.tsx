import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/types/date-time-picker';

import { ActionSheet, type SheetAction } from './action-sheet';

type PickerSheetProps = DateTimePickerProps & {
  renderPicker: (value: Date, setValue: (value: Date) => void) => ReactNode;
};

/** Hosts an inline date or time picker and reports its value on Done. */
export function PickerSheet({
  isOpen,
  title,
  initialValue,
  onConfirm,
  onClear,
  onClose,
  renderPicker,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState<Date | null>(null);
  const value = pickedValue ?? initialValue;

  const actions: SheetAction[] = [
    { label: t('common.done'), variant: 'primary', onPress: () => onConfirm(value) },
  ];
  if (onClear) actions.push({ label: t('common.clearDate'), onPress: onClear });

  function handleClose(): void {
    setPickedValue(null);
    onClose();
  }

  return (
    <ActionSheet isOpen={isOpen} title={title} actions={actions} onClose={handleClose}>
      <View className="items-center pb-2">{renderPicker(value, setPickedValue)}</View>
    </ActionSheet>
  );
}
