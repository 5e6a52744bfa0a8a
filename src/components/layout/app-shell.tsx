import { BottomSheetProvider } from '@swmansion/react-native-bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Uniwind, useUniwind } from 'uniwind';

import { useAppStore } from '@/hooks/use-application';
import { useThemeColor } from '@/hooks/use-theme-color';

/** Applies the appearance preference and supplies the providers that every screen needs. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppStore('profile', (state) => state.preferences.appearance);
  const isDark = useUniwind().theme === 'dark';
  const background = useThemeColor('background');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <BottomSheetProvider>{children}</BottomSheetProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
