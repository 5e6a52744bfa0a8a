export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = 'system' | Language;
export type AppearancePreference = 'system' | 'light' | 'dark';

/** The settings of this installation. */
export type DeviceProfile = {
  installId: string;
  isOnboarded: boolean;
  language: LanguagePreference;
  appearance: AppearancePreference;
  pushEnabled: boolean;
  /** Local time, `HH:mm`. */
  reminderTime: string;
};

export type Preferences = Omit<DeviceProfile, 'installId'>;

export const DEFAULT_PREFERENCES: Preferences = {
  isOnboarded: false,
  language: 'system',
  appearance: 'system',
  pushEnabled: false,
  reminderTime: '19:00',
};

/** `deviceLanguageCodes` is in the user's order of preference; English is the fallback. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: readonly string[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'fr') ?? 'en';
}
