import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PdfScreen } from '@/components/resources/pdf-screen';
import { listPdfSources } from '@/domain/resources/resource-groups';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function PdfRoute(): ReactElement {
  const id = useRouteParameter('id');
  const { feedUrl } = useAdapters();
  const resources = useAppStore('content', (state) => state.content.resources);
  const source = useAppStore('downloads', (state) =>
    listPdfSources(resources, state, feedUrl).find((item) => item.id === id),
  );
  return source ? <PdfScreen key={source.id} source={source} /> : <NotFoundScreen />;
}
