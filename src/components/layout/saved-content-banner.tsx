import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';
import { usePendingAction } from '@/hooks/use-pending-action';

/** Appears above feed content while the phone is offline or the last refresh has failed. */
export function SavedContentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { feedUrl } = useAdapters();
  const isOffline = useIsOffline();
  const hasRefreshFailed = useAppStore('content', (state) => state.hasRefreshFailed);
  const { isPending, startAction } = usePendingAction(
    useAppStore('content', (state) => state.refreshContent),
  );

  if (!isOffline && !hasRefreshFailed) return null;
  return (
    <Banner
      icon={CloudOff}
      message={t('common.showingSavedContent')}
      action={feedUrl ? { label: t('common.retry'), onPress: startAction, isPending } : undefined}
    />
  );
}
