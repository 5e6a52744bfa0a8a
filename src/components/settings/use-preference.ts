import type { Preferences } from '@/domain/preferences';
import { useAppStore } from '@/hooks/use-application';
import { useWrite } from '@/hooks/use-write';

/** Returns the stored preference `name` and the function that saves a new value. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences, updatePreferences } = useAppStore('profile', (state) => state);
  const awaitWrite = useWrite();
  return [preferences[name], (value) => void awaitWrite(updatePreferences({ [name]: value }))];
}
