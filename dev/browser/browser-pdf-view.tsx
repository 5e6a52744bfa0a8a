import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { PdfViewProps } from '@/types/pdf';

import { readStoredFile } from './browser-pdf-files';
import { renderPdf } from './render-pdf';

/** Shows each page as an image. It has no pinch gesture and no links. */
export function BrowserPdfView({
  uri,
  title,
  scale,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const [imageUrls, setImageUrls] = useState<string[]>([]);

  const showPages = useEffectEvent((pageImageUrls: string[]) => {
    setImageUrls(pageImageUrls);
    onLoad(pageImageUrls.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    readStoredFile(uri)
      .then(renderPdf)
      .then((pageImageUrls) => showPages(pageImageUrls))
      .catch((error: unknown) => reportError(error));
  }, [uri]);

  function reportPage({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const scrollRatio = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    onPageChange(1 + Math.round(scrollRatio * (imageUrls.length - 1)));
  }

  return (
    <div
      role="document"
      aria-label={title}
      tabIndex={0}
      className="absolute inset-0 overflow-auto bg-border"
      onScroll={(event) => reportPage(event.currentTarget)}
    >
      <div className="flex flex-col gap-3" style={{ width: `${scale * 100}%` }}>
        {imageUrls.map((imageUrl, index) => (
          <img key={index} src={imageUrl} alt={`Page ${index + 1}`} className="w-full" />
        ))}
      </div>
    </div>
  );
}
