import type { ReactElement } from 'react';

import { DatesScreen } from '@/components/onboarding/dates-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function DatesRoute(): ReactElement {
  const role = useRouteParameter('role');
  return <DatesScreen role={role === 'member' ? 'member' : 'family'} />;
}
