import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { OfficeDetailScreen } from '@/components/offices/office-detail-screen';
import { useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function OfficeRoute(): ReactElement {
  const id = useRouteParameter('id');
  const office = useAppStore('content', (state) =>
    state.content.offices.find((item) => item.id === id),
  );
  return office ? <OfficeDetailScreen office={office} /> : <NotFoundScreen />;
}
