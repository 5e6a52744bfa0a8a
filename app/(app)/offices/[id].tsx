import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { OfficeDetailScreen } from '@/components/offices/office-detail-screen';
import { useAppStore } from '@/hooks/use-application';

export default function OfficeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const office = useAppStore('content', (state) =>
    state.content.offices.find((item) => item.id === id),
  );
  return office ? <OfficeDetailScreen office={office} /> : <NotFoundScreen />;
}
