import { useEffect, useEffectEvent, useState } from 'react';

import { useWrite } from '@/hooks/use-write';
import { navigateBack } from '@/lib/navigation';

import { useUndoableDeletions } from './use-undoable-deletions';

type OpenChecklistDeletion = { isDeleting: boolean; startDeletion: () => void };

/** Deletes the checklist that the screen shows, after a render in which `isDeleting` is true. */
export function useOpenChecklistDeletion(checklistId: string): OpenChecklistDeletion {
  const awaitWrite = useWrite();
  const { deleteChecklist } = useUndoableDeletions();
  const [isDeleting, setIsDeleting] = useState(false);

  const closeAndDelete = useEffectEvent(() => {
    // Navigation comes first, or the route would show "not found" until the screen had closed.
    navigateBack();
    void awaitWrite(deleteChecklist(checklistId));
  });

  useEffect(() => {
    if (isDeleting) closeAndDelete();
  }, [isDeleting]);

  return { isDeleting, startDeletion: () => setIsDeleting(true) };
}
