import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DatesScreen } from '@/components/onboarding/dates-screen';

export default function DatesRoute(): ReactElement {
  const { role } = useLocalSearchParams<{ role?: string }>();
  return <DatesScreen role={role === 'member' ? 'member' : 'family'} />;
}
