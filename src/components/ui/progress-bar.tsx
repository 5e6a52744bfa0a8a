import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';

// An ease-in would restart on each update of a download, and the bar would lag behind it.
const TIMING_CONFIG = { duration: 400, easing: Easing.out(Easing.quad) };

type ProgressBarProps = {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  isOnNightScene?: boolean;
  className?: string;
};

export function ProgressBar({
  ratio,
  label,
  isOnNightScene = false,
  className,
}: ProgressBarProps): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%`, TIMING_CONFIG),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(ratio * 100)}
      className={mergeClassNames(
        'h-2 flex-row overflow-hidden rounded-full',
        isOnNightScene ? 'bg-night-foreground/20' : 'bg-primary/20',
        className,
      )}
    >
      <Animated.View style={fillStyle}>
        <View
          className={mergeClassNames(
            'flex-1 rounded-full',
            isOnNightScene ? 'bg-lamp' : 'bg-primary',
          )}
        />
      </Animated.View>
    </View>
  );
}
