import { useTranslation } from 'react-i18next';

import { getLinkTarget } from '@/domain/url-policy';
import { runInBackground } from '@/lib/logger';

import { useAdapters, useAppStore } from './use-application';

/** Returns a function that hands `url` to another app, and shows `failureMessage` on failure. */
export function useOpenExternally(failureMessage?: string): (url: string) => void {
  const { t } = useTranslation();
  const { system, feedUrl } = useAdapters();
  const showToast = useAppStore('toasts', (state) => state.showToast);

  async function openExternally(url: string): Promise<void> {
    const isOpened = getLinkTarget(url, feedUrl) !== 'blocked' && (await system.openUrl(url));
    if (!isOpened) showToast(failureMessage ?? t('resources.cannotOpenLink'));
  }

  return (url) => runInBackground('openUrl', openExternally(url));
}
