import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Text } from './text';
import { type Tone, TONES } from './tones';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={mergeClassNames('rounded-md px-2 py-1', TONES[tone].containerClassName)}>
      <Text variant="caption" className={mergeClassNames('font-bold', TONES[tone].textClassName)}>
        {label}
      </Text>
    </View>
  );
}
