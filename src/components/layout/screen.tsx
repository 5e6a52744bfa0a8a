import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastList } from '@/components/ui/toast-list';
import { useClockTick } from '@/hooks/use-clock-tick';

// Midnight falls on a quarter hour of UTC in every time zone, so "today" changes on time.
const DATE_TICK_INTERVAL_MS = 15 * millisecondsInMinute;

const TOAST_CONTAINER_STYLE = { position: 'absolute', left: 0, right: 0, bottom: 0 } as const;

type ScreenProps = {
  header: ReactNode;
  /** The screen's main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: safe areas, header, body, toasts and footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const keyboardOffset = { opened: insets.bottom };

  useClockTick(DATE_TICK_INTERVAL_MS);

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: header ? insets.top : 0,
        paddingBottom: footer || hasTabBar ? 0 : insets.bottom,
      }}
    >
      {header}
      <View className="flex-1">
        {children}
        <KeyboardStickyView offset={keyboardOffset} style={TOAST_CONTAINER_STYLE}>
          {isFocused && <ToastList />}
        </KeyboardStickyView>
      </View>
      {footer ? (
        <KeyboardStickyView offset={keyboardOffset}>
          <View
            className="gap-1 border-t border-border bg-card px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
