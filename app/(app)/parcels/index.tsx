import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ParcelsScreen } from '@/components/parcels/parcels-screen';

export default function ParcelsRoute(): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <ParcelsScreen key={section} sectionId={section} />;
}
