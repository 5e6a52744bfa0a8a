import type { SystemAdapter } from '@/types/system';

import { assertCapability, recordActivity, type SimulatedDevice } from './simulated-device';

export function createFakeSystem(device: SimulatedDevice): SystemAdapter {
  return {
    getNow: () => new Date(Date.now() + device.getState().clockOffsetMs),
    createUuid: () => crypto.randomUUID(),
    getLanguageCodes: () => device.getState().languageCodes,
    getFontScale: () => device.getState().fontScale,
    subscribeToResume: (listener) =>
      device.subscribe((state, previousState) => {
        if (state.resumeCount !== previousState.resumeCount) listener();
      }),
    isScreenReaderEnabled: async () => device.getState().isScreenReaderEnabled,
    announceMessage: (message) => recordActivity(device, 'announceMessage', message),
    playHaptic: () => recordActivity(device, 'playHaptic'),
    async copyText(text) {
      assertCapability(device, 'canCopyText');
      recordActivity(device, 'copyText', text);
    },
    async openUrl(url) {
      const { canOpenUrls } = device.getState();
      if (canOpenUrls) recordActivity(device, 'openUrl', url);
      return canOpenUrls;
    },
    async openSettings() {
      assertCapability(device, 'canOpenUrls');
      recordActivity(device, 'openSettings');
    },
    hideSplashScreen: () => undefined,
  };
}
