import { router } from 'expo-router';

export function openChecklist(id: string): void {
  router.navigate({ pathname: '/checklists/[id]', params: { id } });
}

/** Removes the creation screens from the stack first, so that Back leads to the Checklists tab. */
export function openCreatedChecklist(id: string): void {
  router.dismissTo('/checklists');
  openChecklist(id);
}
