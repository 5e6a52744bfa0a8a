import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChecklistNameScreen } from '@/components/checklists/checklist-name-screen';
import { useChecklist } from '@/components/checklists/use-checklist';
import { NotFoundScreen } from '@/components/layout/not-found-screen';

export default function RenameChecklistRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const checklist = useChecklist(id);
  return checklist ? <ChecklistNameScreen key={id} checklist={checklist} /> : <NotFoundScreen />;
}
