import type { Ref } from 'react';

export type BrowserHandle = { goBack: () => void; goForward: () => void; reload: () => void };

export type BrowserLocation = { url: string; canGoBack: boolean; canGoForward: boolean };

export type BrowserRequest = { url: string; isTopFrame: boolean };

export type BrowserViewProps = {
  ref: Ref<BrowserHandle>;
  /** The caller validates it: Android does not pass it to `shouldLoadRequest`. */
  initialUrl: string;
  /** Called before each navigation. False cancels it. */
  shouldLoadRequest: (request: BrowserRequest) => boolean;
  onLocationChange: (location: BrowserLocation) => void;
  /** `ratio` is from 0 to 1. */
  onProgress: (ratio: number) => void;
  /** Called on a network error, an HTTP error status and the end of the rendering process. */
  onError: () => void;
};
