import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';
import { usePendingAction } from '@/hooks/use-pending-action';

export function SavedContentNotice({ onRetry }: { onRetry: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { feedUrl } = useAdapters();
  const { isPending, startAction } = usePendingAction(onRetry);

  return (
    <Banner
      icon={CloudOff}
      message={t('common.showingSavedContent')}
      action={
        feedUrl ? { label: t('common.tryAgain'), onPress: startAction, isPending } : undefined
      }
    />
  );
}

/** Appears above feed content while the phone is offline or the last refresh has failed. */
export function SavedContentBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const hasRefreshFailed = useAppStore('content', (state) => state.hasRefreshFailed);
  const refreshContent = useAppStore('content', (state) => state.refreshContent);

  return isOffline || hasRefreshFailed ? <SavedContentNotice onRetry={refreshContent} /> : null;
}
