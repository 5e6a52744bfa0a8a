import type { AppearancePreference, DeviceProfile, LanguagePreference } from '@/domain/preferences';

import type { Database } from '../database';

type ProfileRow = {
  install_id: string;
  is_onboarded: number;
  language: LanguagePreference;
  appearance: AppearancePreference;
  push_enabled: number;
  reminder_time: string;
};

type ProfileRepository = {
  getProfile: () => Promise<DeviceProfile | null>;
  saveProfile: (profile: DeviceProfile) => Promise<void>;
};

export function createProfileRepository(database: Database): ProfileRepository {
  return {
    async getProfile() {
      const [row] = await database.getRows<ProfileRow>('SELECT * FROM device_profile');
      if (!row) return null;
      return {
        installId: row.install_id,
        isOnboarded: row.is_onboarded === 1,
        language: row.language,
        appearance: row.appearance,
        pushEnabled: row.push_enabled === 1,
        reminderTime: row.reminder_time,
      };
    },
    saveProfile: (profile) =>
      database.runStatement(
        `REPLACE INTO device_profile
           (singleton, install_id, is_onboarded, language, appearance, push_enabled, reminder_time)
         VALUES (1, ?, ?, ?, ?, ?, ?)`,
        [
          profile.installId,
          Number(profile.isOnboarded),
          profile.language,
          profile.appearance,
          Number(profile.pushEnabled),
          profile.reminderTime,
        ],
      ),
  };
}
