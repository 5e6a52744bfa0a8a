import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Occupies the height by which the keyboard lifts a screen's footer over its body. */
export function KeyboardSpacer(): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  // `height` is a translation: it is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(-height.value - bottomInset, 0),
  }));

  return <Animated.View style={spacerStyle} />;
}
