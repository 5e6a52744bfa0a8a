import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';

/** The base of every control: a 48 pt target that shows when it is pressed. */
export function Touchable({ className, ...props }: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        'min-h-12 min-w-12 active:opacity-70',
        !isMotionReduced && 'active:scale-98',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
