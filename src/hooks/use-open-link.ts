import { router } from 'expo-router';

import { listPdfSources } from '@/domain/resources/resource-groups';
import { encodeRouteParameter } from '@/domain/route-parameter';
import { getLinkTarget } from '@/domain/url-policy';
import { navigateBack } from '@/lib/navigation';

import { useApplication } from './use-application';
import { useOpenExternally } from './use-open-externally';

type NavigationMethod = 'navigate' | 'push' | 'replace';

function openPdf(id: string, method: NavigationMethod): void {
  router[method]({ pathname: '/pdf', params: { id: encodeRouteParameter(id) } });
}

function openBrowser(url: string, method: NavigationMethod): void {
  router[method]({ pathname: '/browser', params: { url: encodeRouteParameter(url) } });
}

/**
 * Returns a function that opens `url` in the PDF viewer, the in-app browser or another app.
 * With `method` 'replace', the current screen closes in all three cases.
 */
export function useOpenLink(): (url: string, method?: NavigationMethod) => void {
  const { adapters, stores } = useApplication();
  const openExternally = useOpenExternally();

  return (url, method = 'navigate') => {
    const { resources } = stores.content.getState().content;
    const downloads = stores.downloads.getState();
    // The feed can declare a PDF whose URL has no ".pdf" extension.
    const knownPdf = listPdfSources(resources, downloads, adapters.feedUrl).find(
      (source) => source.url === url,
    );
    const target = getLinkTarget(url, adapters.feedUrl);

    if (knownPdf) openPdf(knownPdf.id, method);
    else if (target === 'pdf') openPdf(downloads.addLinkedPdf(url).id, method);
    else if (target === 'browser') openBrowser(url, method);
    else {
      openExternally(url);
      if (method === 'replace') navigateBack();
    }
  };
}
