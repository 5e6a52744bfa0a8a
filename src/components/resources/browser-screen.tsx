import { useNavigation } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyboardSpacer } from '@/components/layout/keyboard-spacer';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { canLoadFrame, canLoadUrl, getDisplayHost, getLinkTarget } from '@/domain/url-policy';
import { useAdapters } from '@/hooks/use-application';
import { useIsOffline } from '@/hooks/use-environment';
import { useOpenExternally } from '@/hooks/use-open-externally';
import { useOpenLink } from '@/hooks/use-open-link';
import type { BrowserHandle, BrowserLocation, BrowserRequest } from '@/types/browser-view';

import { BrowserFailure } from './browser-failure';
import { BrowserToolbar } from './browser-toolbar';

const NO_HISTORY = { canGoBack: false, canGoForward: false };
// A web view reports a progress of about 0.1 until it receives a document.
const MIN_DOCUMENT_PROGRESS_RATIO = 0.2;

export function BrowserScreen({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { BrowserView, feedUrl } = useAdapters();
  const openLink = useOpenLink();
  const openExternally = useOpenExternally();
  const navigation = useNavigation();
  const hasDocumentRef = useRef(false);
  const browserRef = useRef<BrowserHandle>(null);
  const [initialUrl, setInitialUrl] = useState(url);
  const [location, setLocation] = useState<BrowserLocation>({ url, ...NO_HISTORY });
  const [progressRatio, setProgressRatio] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isOffline = useIsOffline();
  // A page that has loaded stays readable when the connection is lost.
  const isUnavailable = hasFailed || (isOffline && progressRatio === 0);

  function shouldLoadRequest(request: BrowserRequest): boolean {
    if (!request.isTopFrame) return canLoadFrame(request.url, feedUrl);
    const target = getLinkTarget(request.url, feedUrl);
    if (target === 'pdf' || target === 'system') {
      // A redirect of the first request leaves this screen without a page to return to.
      const shouldClose = !hasDocumentRef.current && navigation.isFocused();
      openLink(request.url, shouldClose ? 'replace' : 'navigate');
    }
    return target === 'browser';
  }

  function handleProgress(ratio: number): void {
    if (ratio >= MIN_DOCUMENT_PROGRESS_RATIO) hasDocumentRef.current = true;
    setProgressRatio(ratio);
  }

  function handleLocationChange(newLocation: BrowserLocation): void {
    if (canLoadUrl(newLocation.url, feedUrl)) setLocation(newLocation);
    // Android navigates without an answer when `shouldLoadRequest` takes over 250 ms.
    else if (!canLoadFrame(newLocation.url, feedUrl)) setHasFailed(true);
  }

  function retryPage(): void {
    setInitialUrl(location.url);
    setLocation({ url: location.url, ...NO_HISTORY });
    setProgressRatio(0);
    setHasFailed(false);
  }

  return (
    <Screen
      header={
        <StackHeader title={getDisplayHost(location.url)}>
          <IconButton
            icon={ExternalLink}
            iconSize={22}
            label={t('resources.browser.openExternally')}
            onPress={() => openExternally(location.url)}
          />
        </StackHeader>
      }
      footer={!isUnavailable && <BrowserToolbar browserRef={browserRef} location={location} />}
    >
      {isUnavailable ? (
        <BrowserFailure onRetry={retryPage} />
      ) : (
        <View className="flex-1 border-t border-border">
          <BrowserView
            ref={browserRef}
            initialUrl={initialUrl}
            shouldLoadRequest={shouldLoadRequest}
            onLocationChange={handleLocationChange}
            onProgress={handleProgress}
            onError={() => setHasFailed(true)}
          />
          {progressRatio < 1 && (
            <ProgressBar
              ratio={progressRatio}
              label={t('resources.browser.loading')}
              className="absolute inset-x-0 top-0 h-1 rounded-none"
            />
          )}
        </View>
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
