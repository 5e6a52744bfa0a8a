import { useFocusEffect } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  BackHandler,
  // @ts-expect-error: a public export that only React Native's opt-in strict types declare.
  Networking,
  Platform,
} from 'react-native';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from '@/types/browser-view';

// The library hands a URL outside this list to the system without calling our callback.
const ALL_ORIGINS = ['*'];

/** On Android, `incognito` deletes cookies only at mount, so those of the last visit stay on disk. */
export function clearAndroidCookies(): void {
  // Not awaited: the callback never runs on a device without a WebView provider.
  if (Platform.OS === 'android') Networking.clearCookies(() => undefined);
}

export function BrowserView({
  ref,
  initialUrl,
  shouldLoadRequest,
  onLocationChange,
  onProgress,
  onError,
}: BrowserViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [hasHistory, setHasHistory] = useState(false);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload: () => webViewRef.current?.reload(),
  }));

  useEffect(() => () => clearAndroidCookies(), []);

  // Android's back button traverses the page history before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (hasHistory) webViewRef.current?.goBack();
        return hasHistory;
      });
      return () => subscription.remove();
    }, [hasHistory]),
  );

  function openInCurrentWindow(url: string): void {
    if (!shouldLoadRequest({ url, isTopFrame: true })) return;
    webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      originWhitelist={ALL_ORIGINS}
      incognito
      // On Android, DOM storage outlives `incognito` and the erasure of the user's data.
      domStorageEnabled={false}
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        // Android's synchronous callback omits `isTopFrame`, contrary to its type.
        shouldLoadRequest({ url, isTopFrame: isTopFrame ?? true })
      }
      onOpenWindow={({ nativeEvent }) => openInCurrentWindow(nativeEvent.targetUrl)}
      onNavigationStateChange={({ url, canGoBack, canGoForward }) => {
        setHasHistory(canGoBack);
        onLocationChange({ url, canGoBack, canGoForward });
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
