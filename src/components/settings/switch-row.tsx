import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from '@/components/ui/list-row';
import { useAdapters } from '@/hooks/use-application';
import { mergeClassNames } from '@/lib/class-names';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <View
      className={mergeClassNames(
        'w-13 items-start rounded-full p-1',
        isOn ? 'bg-primary' : 'bg-input',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-card" />
      </Animated.View>
    </View>
  );
}

type SwitchRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
  isOn: boolean;
  onToggle: () => void;
};

/** The whole row is the control. React Native's `Switch` is smaller than a 48 pt target. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  const { system } = useAdapters();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => {
        system.playHaptic();
        onToggle();
      }}
    />
  );
}
