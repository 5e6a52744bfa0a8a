import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, AppState, Linking, PixelRatio } from 'react-native';

import { runInBackground } from '@/lib/logger';
import type { SystemAdapter } from '@/types/system';

export function createSystemAdapter(): SystemAdapter {
  runInBackground('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());

  return {
    getNow: () => new Date(),
    createUuid: randomUUID,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    getFontScale: () => PixelRatio.getFontScale(),
    subscribeToResume(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    playHaptic: () => runInBackground('impactAsync', impactAsync(ImpactFeedbackStyle.Light)),
    async copyText(text) {
      await setStringAsync(text);
    },
    // `canOpenURL` needs each scheme declared; `openURL` needs none and rejects without a handler.
    openUrl: (url) =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
  };
}
