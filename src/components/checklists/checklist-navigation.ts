import { router } from 'expo-router';

import { navigateToRecord } from '@/lib/navigation';

/** Removes the creation screens from the stack first, so that Back leads to the Checklists tab. */
export function openCreatedChecklist(id: string): void {
  router.dismissTo('/checklists');
  navigateToRecord('/checklists/[id]', id);
}
