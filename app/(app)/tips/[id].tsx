import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { TipDetailScreen } from '@/components/tips/tip-detail-screen';
import { useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function TipRoute(): ReactElement {
  const id = useRouteParameter('id');
  const tip = useAppStore('content', (state) => state.content.tips.find((item) => item.id === id));
  return tip ? <TipDetailScreen key={tip.id} tip={tip} /> : <NotFoundScreen />;
}
