import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { ParcelFormScreen } from '@/components/parcels/parcel-form-screen';
import { useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EditParcelRoute(): ReactElement {
  const id = useRouteParameter('id');
  const parcel = useAppStore('parcels', (state) => state.parcels.find((item) => item.id === id));
  return parcel ? <ParcelFormScreen key={parcel.id} parcel={parcel} /> : <NotFoundScreen />;
}
