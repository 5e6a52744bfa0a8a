import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/hooks/use-application';
import { useIsTextLarge } from '@/hooks/use-environment';
import { mergeClassNames } from '@/lib/class-names';

import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { system } = useAdapters();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'rounded-lg border border-border bg-card px-0.5',
        !isTextLarge && 'flex-row',
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="shrink grow px-0.5 py-1"
            onPress={() => {
              system.playHaptic();
              onChange(option.value);
            }}
          >
            <View
              className={mergeClassNames(
                'grow justify-center rounded-md px-2 py-1',
                isSelected ? 'bg-primary' : 'bg-card',
              )}
            >
              <Text
                variant="label"
                className={mergeClassNames('text-center', isSelected && 'text-primary-foreground')}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
