import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderNavigation } from '@/hooks/use-reminder-navigation';

// A deep link opens its screen on top of the tabs.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  useReminderNavigation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
