import { type ReactElement, useMemo } from 'react';

import { EditItemScreen } from '@/components/checklists/edit-item-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { findItem } from '@/domain/checklist';
import { useApplication } from '@/hooks/use-application';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EditItemRoute(): ReactElement {
  const id = useRouteParameter('id');
  const itemId = useRouteParameter('itemId');
  const store = useApplication().stores.checklists;
  // Not a subscription: the form must stay mounted to navigate back after it deletes the item.
  const item = useMemo(
    () => findItem(store.getState().checklists, id, itemId),
    [store, id, itemId],
  );
  return item ? <EditItemScreen key={itemId} checklistId={id} item={item} /> : <NotFoundScreen />;
}
