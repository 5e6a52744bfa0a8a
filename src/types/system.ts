/** Services of the operating system that need no permission. */
export type SystemAdapter = {
  getNow: () => Date;
  createUuid: () => string;
  /** ISO 639 codes, in the user's order of preference. */
  getLanguageCodes: () => string[];
  getFontScale: () => number;
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToResume: (listener: () => void) => () => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  announceMessage: (message: string) => void;
  playHaptic: () => void;
  copyText: (text: string) => Promise<void>;
  /** Hands `url` to another app. Resolves to false when no app handles it. */
  openUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
  hideSplashScreen: () => void;
};
