import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SavedContentNotice } from '@/components/layout/saved-content-banner';
import { useAppStore } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';

import { useCalendarRefresh } from './use-calendar-refresh';

/** Warns that the stored calendar may be outdated. It fails independently of the content feed. */
export function SavedEventsBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const isVisible = useAppStore(
    'events',
    ({ fetchedAt, hasRefreshFailed }) => fetchedAt !== null && (isOffline || hasRefreshFailed),
  );
  const refreshCalendar = useCalendarRefresh();

  if (!isVisible) return null;
  return (
    <View className="pb-2">
      <SavedContentNotice onRetry={refreshCalendar} />
    </View>
  );
}
