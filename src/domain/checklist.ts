import type { Stage } from './deployment-stage';
import type { LocalDate } from './local-date';

export type ChecklistItem = {
  id: string;
  text: string;
  done: boolean;
  dueDate: LocalDate | null;
  note: string | null;
  /** The sort key within the checklist. A deletion leaves a gap, which its undo fills. */
  position: number;
};

export type Checklist = {
  id: string;
  name: string;
  stage: Stage | null;
  templateId: string | null;
  /** The sort key among checklists. The newest checklist has the highest value. */
  position: number;
  createdAt: Date;
  updatedAt: Date;
  /** In ascending order of `position`. */
  items: ChecklistItem[];
};

export type ChecklistItemChanges = Partial<Omit<ChecklistItem, 'id' | 'position'>>;

export function findChecklist(
  checklists: readonly Checklist[],
  checklistId: string,
): Checklist | undefined {
  return checklists.find(({ id }) => id === checklistId);
}

export function findItem(
  checklists: readonly Checklist[],
  checklistId: string,
  itemId: string,
): ChecklistItem | undefined {
  return findChecklist(checklists, checklistId)?.items.find(({ id }) => id === itemId);
}

/** An unchecked item is overdue from the day after its `dueDate`. */
export function isItemOverdue({ done, dueDate }: ChecklistItem, today: LocalDate): boolean {
  return !done && dueDate !== null && dueDate < today;
}

type ChecklistProgress = { doneCount: number; itemCount: number; ratio: number };

export function calculateChecklistProgress({ items }: Checklist): ChecklistProgress {
  const doneCount = items.filter((item) => item.done).length;
  const itemCount = items.length;
  return { doneCount, itemCount, ratio: itemCount === 0 ? 0 : doneCount / itemCount };
}
