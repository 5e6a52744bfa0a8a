import { listPdfSources } from '@/domain/resources/resource-groups';
import { getLinkTarget } from '@/domain/url-policy';
import { navigateToBrowser, navigateToPdf } from '@/lib/viewer-navigation';

import { useApplication } from './use-application';
import { useOpenExternally } from './use-open-externally';

/** Returns a function that opens `url` in the PDF viewer, the in-app browser or another app. */
export function useOpenLink(): (url: string) => void {
  const { adapters, stores } = useApplication();
  const openExternally = useOpenExternally();

  return (url) => {
    const { resources } = stores.content.getState().content;
    const downloads = stores.downloads.getState();
    // The feed can declare a PDF whose address has no ".pdf" extension.
    const knownPdf = listPdfSources(resources, downloads, adapters.feedUrl).find(
      (source) => source.url === url,
    );
    const target = getLinkTarget(url, adapters.feedUrl);

    if (knownPdf) navigateToPdf(knownPdf.id);
    else if (target === 'pdf') navigateToPdf(downloads.addLinkedPdf(url).id);
    else if (target === 'browser') navigateToBrowser(url);
    else openExternally(url);
  };
}
