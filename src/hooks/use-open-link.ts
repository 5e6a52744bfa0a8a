import { router } from 'expo-router';

import { listPdfSources } from '@/domain/resources/resource-groups';
import { encodeRouteParameter } from '@/domain/route-parameter';
import { getLinkTarget } from '@/domain/url-policy';
import { navigateToRecord } from '@/lib/navigation';

import { useApplication } from './use-application';
import { useOpenExternally } from './use-open-externally';

function openBrowser(url: string): void {
  router.navigate({ pathname: '/browser', params: { url: encodeRouteParameter(url) } });
}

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

    if (knownPdf) navigateToRecord('/pdf', knownPdf.id);
    else if (target === 'pdf') navigateToRecord('/pdf', downloads.addLinkedPdf(url).id);
    else if (target === 'browser') openBrowser(url);
    else openExternally(url);
  };
}
