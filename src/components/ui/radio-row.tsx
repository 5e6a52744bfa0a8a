import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/hooks/use-application';
import { mergeClassNames } from '@/lib/class-names';

import { Text } from './text';
import { Touchable } from './touchable';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'size-6 rounded-full',
        isSelected ? 'border-[7px] border-primary' : 'border-2 border-input',
      )}
    />
  );
}

type RadioRowProps = {
  label: string;
  /** Secondary text at the end of the row. */
  detail?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
};

/** One option of a `RowGroup` whose role is `radiogroup`. */
export function RadioRow({
  label,
  detail,
  isSelected,
  isDisabled = false,
  onSelect,
}: RadioRowProps): ReactElement {
  const { system } = useAdapters();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
      onPress={() => {
        system.playHaptic();
        onSelect();
      }}
    >
      <RadioIndicator isSelected={isSelected} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="font-medium">{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}
