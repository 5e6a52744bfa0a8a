import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useAppStore } from '@/hooks/use-application';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useWrite } from '@/hooks/use-write';
import { runInBackground } from '@/lib/logger';

type ReminderToggle = {
  isOn: boolean;
  /** The user asked for reminders, and the permission was denied or has since been revoked. */
  isBlocked: boolean;
  toggleReminders: () => void;
};

export function useReminderToggle(): ReminderToggle {
  const { t } = useTranslation();
  const { pushService, system } = useAdapters();
  const { preferences, updatePreferences } = useAppStore('profile', (state) => state);
  const awaitWrite = useWrite();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasDenied, setWasDenied] = useState(false);
  const isOn = preferences.pushEnabled && hasPermission;

  useEffect(() => {
    const readPermission = (): void =>
      runInBackground('hasPermission', pushService.hasPermission().then(setHasPermission));
    readPermission();
    return system.subscribeToResume(readPermission);
  }, [pushService, system]);

  async function enableReminders(): Promise<void> {
    const { status } = await pushService.register(t('reminders.channelName'));
    const isRegistered = status === 'registered';
    setHasPermission(isRegistered);
    setWasDenied(!isRegistered);
    if (isRegistered) await updatePreferences({ pushEnabled: true });
  }

  const { startAction } = usePendingAction(() =>
    awaitWrite(isOn ? updatePreferences({ pushEnabled: false }) : enableReminders()),
  );

  return {
    isOn,
    isBlocked: !hasPermission && (wasDenied || preferences.pushEnabled),
    toggleReminders: startAction,
  };
}
