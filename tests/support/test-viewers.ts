import { createElement, useImperativeHandle, useState } from 'react';

import type { BrowserViewProps } from '@/types/browser-view';
import type { PdfViewProps } from '@/types/pdf';

/** A host element that carries the viewer's props, for tests to read and to fire. */
export function TestPdfView(props: PdfViewProps) {
  return createElement('PdfView', { testID: 'pdf-view', ...props });
}

/** Like `TestPdfView`. Its `handle` prop records the commands that the screen sends. */
export function TestBrowserView({ ref, ...props }: BrowserViewProps) {
  const [handle] = useState(() => ({ goBack: jest.fn(), goForward: jest.fn(), reload: jest.fn() }));
  useImperativeHandle(ref, () => handle);
  return createElement('BrowserView', { testID: 'browser-view', handle, ...props });
}
