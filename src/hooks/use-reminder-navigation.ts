import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ReminderTarget } from '@/domain/reminder-plan';

import { useAdapters } from './use-application';

/** Opens the tab that a tapped reminder is about. */
export function useReminderNavigation(): void {
  const { pushService } = useAdapters();
  const segments: string[] = useSegments();

  const openTab = useEffectEvent((target: ReminderTarget) => {
    // From a screen above the tabs, `navigate` would push a second tab navigator.
    // `router.canDismiss` does not detect such a screen when a deep link has opened it.
    if (segments.includes('(tabs)')) router.navigate(`/${target}`);
    else router.dismissTo(`/${target}`);
  });

  useEffect(() => pushService.subscribeToTaps((target) => openTab(target)), [pushService]);
}
