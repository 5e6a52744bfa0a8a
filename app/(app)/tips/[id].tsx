import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { TipDetailScreen } from '@/components/tips/tip-detail-screen';
import { useAppStore } from '@/hooks/use-application';

export default function TipRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tip = useAppStore('content', (state) => state.content.tips.find((item) => item.id === id));
  return tip ? <TipDetailScreen key={tip.id} tip={tip} /> : <NotFoundScreen />;
}
