import type { ReactElement } from 'react';

import { ChecklistNameScreen } from '@/components/checklists/checklist-name-screen';
import { useChecklist } from '@/components/checklists/use-checklist';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function RenameChecklistRoute(): ReactElement {
  const id = useRouteParameter('id');
  const checklist = useChecklist(id);
  return checklist ? <ChecklistNameScreen key={id} checklist={checklist} /> : <NotFoundScreen />;
}
