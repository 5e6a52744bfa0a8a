import { type Checklist, type ChecklistItem, findChecklist, findItem } from '@/domain/checklist';
import { useAppStore } from '@/hooks/use-application';

export function useChecklist(checklistId: string): Checklist | undefined {
  return useAppStore('checklists', (state) => findChecklist(state.checklists, checklistId));
}

export function useChecklistItem(checklistId: string, itemId: string): ChecklistItem | undefined {
  return useAppStore('checklists', (state) => findItem(state.checklists, checklistId, itemId));
}
