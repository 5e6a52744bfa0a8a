import type { ReactElement } from 'react';

import { ParcelsScreen } from '@/components/parcels/parcels-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ParcelsRoute(): ReactElement {
  const section = useRouteParameter('section');
  return <ParcelsScreen key={section} sectionId={section} />;
}
