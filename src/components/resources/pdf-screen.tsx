import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { PdfSource } from '@/domain/resources/pdf';
import { useAppStore } from '@/hooks/use-application';
import { logError } from '@/lib/logger';

import { PdfDownloadScreen } from './pdf-download-screen';
import { PdfViewerScreen } from './pdf-viewer-screen';
import { usePdfDownload } from './use-pdf-download';

/** Shows the saved file of `source`, and downloads it first when there is none. */
export function PdfScreen({ source }: { source: PdfSource }): ReactElement {
  const fileName = useAppStore('downloads', (state) => state.savedPdfs.get(source.id)?.fileName);
  const { startDownloads, confirmationSheet } = usePdfDownload();
  const [unreadableFileName, setUnreadableFileName] = useState<string>();

  const downloadMissingFile = useEffectEvent(() => {
    if (!fileName) startDownloads([source]);
  });
  useEffect(() => downloadMissingFile(), []);

  function handleViewerError(error: unknown): void {
    logError('PdfView failed', error);
    setUnreadableFileName(fileName);
  }

  return (
    <>
      {fileName && fileName !== unreadableFileName ? (
        <PdfViewerScreen title={source.title} fileName={fileName} onError={handleViewerError} />
      ) : (
        <PdfDownloadScreen
          source={source}
          reason={fileName ? 'unreadable' : 'notSaved'}
          onDownload={() => startDownloads([source])}
        />
      )}
      {confirmationSheet}
    </>
  );
}
