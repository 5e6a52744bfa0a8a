import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useAppStore } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';
import { usePendingAction } from '@/hooks/use-pending-action';

import { useCalendarRefresh } from './use-calendar-refresh';

/** Warns that the stored calendar may be outdated. It fails independently of the content feed. */
export function SavedEventsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isVisible = useAppStore(
    'events',
    ({ fetchedAt, hasRefreshFailed }) => fetchedAt !== null && (isOffline || hasRefreshFailed),
  );
  const { isPending, startAction } = usePendingAction(useCalendarRefresh());

  if (!isVisible) return null;
  return (
    <View className="pb-2">
      <Banner
        icon={CloudOff}
        message={t('common.showingSavedContent')}
        action={{ label: t('common.retry'), onPress: startAction, isPending }}
      />
    </View>
  );
}
