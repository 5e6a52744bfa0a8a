import type { ReactElement } from 'react';

import { ChecklistDetailScreen } from '@/components/checklists/checklist-detail-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { findChecklist } from '@/domain/checklist';
import { useAppStore } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ChecklistRoute(): ReactElement {
  const id = useRouteParameter('id');
  const name = useAppStore('checklists', (state) => findChecklist(state.checklists, id)?.name);
  return name ? (
    <ChecklistDetailScreen key={id} checklistId={id} name={name} />
  ) : (
    <NotFoundScreen />
  );
}
