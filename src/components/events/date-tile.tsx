import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { toLocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-environment';
import { useFormatters } from '@/hooks/use-formatters';
import { mergeClassNames } from '@/lib/class-names';

export function DateTile({ date }: { date: Date }): ReactElement {
  const { formatDate } = useFormatters();
  const isToday = useToday() === toLocalDate(date);
  const { containerClassName, textClassName } = TONES[isToday ? 'accent' : 'primary'];

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'min-h-12 w-12 items-center justify-center rounded-md',
        containerClassName,
      )}
    >
      <Text variant="caption" className={textClassName}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="title" className={mergeClassNames('leading-[1.1]', textClassName)}>
        {date.getDate()}
      </Text>
    </View>
  );
}
