import type { Checklist, ChecklistItem } from '@/domain/checklist';
import type { Stage } from '@/domain/deployment-stage';

import type { Database, SqlExecutor } from '../database';

// Each statement is an asynchronous native call, and SQLite limits its parameter count.
const ITEMS_PER_STATEMENT = 100;

type ChecklistRow = {
  id: string;
  name: string;
  stage: Stage | null;
  template_id: string | null;
  position: number;
  created_at: string;
  updated_at: string;
};

type ItemRow = {
  id: string;
  checklist_id: string;
  text: string;
  done: number;
  due_date: string | null;
  note: string | null;
  position: number;
};

type ChecklistRepository = {
  /** Returns the checklists in descending order of `position`. */
  listChecklists: () => Promise<Checklist[]>;
  /**
   * Inserts or updates `checklist` in one transaction. `storedItems` are its items as last saved:
   * an item object that is in both arrays is not written again.
   */
  saveChecklist: (checklist: Checklist, storedItems?: readonly ChecklistItem[]) => Promise<void>;
  deleteChecklist: (checklistId: string) => Promise<void>;
};

function upsertChecklist(executor: SqlExecutor, checklist: Checklist): Promise<void> {
  // REPLACE would delete the row first, and the deletion would cascade to its items.
  return executor.runStatement(
    `INSERT INTO checklists (id, name, stage, template_id, position, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, updated_at = excluded.updated_at`,
    [
      checklist.id,
      checklist.name,
      checklist.stage,
      checklist.templateId,
      checklist.position,
      checklist.createdAt.toISOString(),
      checklist.updatedAt.toISOString(),
    ],
  );
}

async function upsertItems(
  executor: SqlExecutor,
  checklistId: string,
  items: readonly ChecklistItem[],
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_STATEMENT) {
    const batch = items.slice(startIndex, startIndex + ITEMS_PER_STATEMENT);
    await executor.runStatement(
      `REPLACE INTO checklist_items (id, checklist_id, text, done, due_date, note, position)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      batch.flatMap((item) => [
        item.id,
        checklistId,
        item.text,
        Number(item.done),
        item.dueDate,
        item.note,
        item.position,
      ]),
    );
  }
}

function parseChecklistRow(row: ChecklistRow): Checklist {
  return {
    id: row.id,
    name: row.name,
    stage: row.stage,
    templateId: row.template_id,
    position: row.position,
    createdAt: new Date(row.created_at),
    updatedAt: new Date(row.updated_at),
    items: [],
  };
}

function parseItemRow({ id, text, done, due_date, note, position }: ItemRow): ChecklistItem {
  return { id, text, done: done === 1, dueDate: due_date, note, position };
}

export function createChecklistRepository(database: Database): ChecklistRepository {
  return {
    async listChecklists() {
      const [checklistRows, itemRows] = await Promise.all([
        database.getRows<ChecklistRow>('SELECT * FROM checklists ORDER BY position DESC'),
        database.getRows<ItemRow>('SELECT * FROM checklist_items ORDER BY checklist_id, position'),
      ]);
      const checklistsById = new Map(checklistRows.map((row) => [row.id, parseChecklistRow(row)]));
      for (const row of itemRows) {
        checklistsById.get(row.checklist_id)?.items.push(parseItemRow(row));
      }
      return [...checklistsById.values()];
    },
    saveChecklist(checklist, storedItems = []) {
      const itemIds = new Set(checklist.items.map(({ id }) => id));
      const storedItemSet = new Set(storedItems);
      const removedItems = storedItems.filter(({ id }) => !itemIds.has(id));
      const changedItems = checklist.items.filter((item) => !storedItemSet.has(item));

      return database.runTransaction(async (transaction) => {
        await upsertChecklist(transaction, checklist);
        for (const { id } of removedItems) {
          await transaction.runStatement('DELETE FROM checklist_items WHERE id = ?', [id]);
        }
        await upsertItems(transaction, checklist.id, changedItems);
      });
    },
    deleteChecklist: (checklistId) =>
      database.runStatement('DELETE FROM checklists WHERE id = ?', [checklistId]),
  };
}
