import {
  type ComponentType,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import { MAX_FEED_BYTES } from '@/constants/limits';
import type { BrowserViewProps } from '@/types/browser-view';

import { assertOnline, type SimulatedDevice } from '../fakes/simulated-device';
import { buildPage } from '../feed-server/sample-pages';
import { createBrowserHttpClient } from './browser-http-client';

const INITIAL_PROGRESS_RATIO = 0.3;

// Most sites refuse to load in a frame, and the preview makes no request beyond localhost.
const EXTERNAL_SITE_PAGE = buildPage(
  'This site opens on a phone',
  '<p>The preview shows only the pages of the local feed server.</p>',
);

/** Shows the feed server's pages in an iframe, and keeps their history itself. */
export function createFrameBrowserView(device: SimulatedDevice): ComponentType<BrowserViewProps> {
  const httpClient = createBrowserHttpClient(device);

  async function fetchPage(url: string): Promise<string> {
    assertOnline(device);
    const isLocal = new URL(url).hostname === 'localhost';
    return isLocal ? httpClient.getText(url, MAX_FEED_BYTES) : EXTERNAL_SITE_PAGE;
  }

  return function FrameBrowserView({
    ref,
    initialUrl,
    shouldLoadRequest,
    onLocationChange,
    onProgress,
    onError,
  }) {
    const [history, setHistory] = useState({ urls: [initialUrl], index: 0 });
    const [html, setHtml] = useState('');
    const { urls, index } = history;
    const url = urls[index] ?? initialUrl;

    useImperativeHandle(ref, () => ({
      goBack: () => setHistory({ urls, index: index - 1 }),
      goForward: () => setHistory({ urls, index: index + 1 }),
      reload: () => setHistory({ urls, index }),
    }));

    const loadPage = useEffectEvent(async (signal: AbortSignal) => {
      onLocationChange({ url, canGoBack: index > 0, canGoForward: index < urls.length - 1 });
      onProgress(INITIAL_PROGRESS_RATIO);
      try {
        const page = await fetchPage(url);
        if (signal.aborted) return;
        setHtml(page);
        onProgress(1);
      } catch {
        if (!signal.aborted) onError();
      }
    });

    useEffect(() => {
      const controller = new AbortController();
      void loadPage(controller.signal);
      return () => controller.abort();
    }, [history]);

    function interceptLinks(frame: HTMLIFrameElement): void {
      for (const link of frame.contentDocument?.links ?? []) {
        link.addEventListener('click', (event) => {
          event.preventDefault();
          const linkUrl = new URL(link.getAttribute('href') ?? '', url).href;
          if (!shouldLoadRequest({ url: linkUrl, isTopFrame: true })) return;
          setHistory({ urls: [...urls.slice(0, index + 1), linkUrl], index: index + 1 });
        });
      }
    }

    return (
      <iframe
        // Reusing a frame would add its pages to the history of the preview's own window.
        key={html}
        title={url}
        srcDoc={html}
        className="w-full flex-1 border-0 bg-card"
        onLoad={(event) => interceptLinks(event.currentTarget)}
      />
    );
  };
}
