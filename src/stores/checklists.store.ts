import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  type Checklist,
  type ChecklistItem,
  type ChecklistItemChanges,
  findChecklist,
  findItem,
} from '@/domain/checklist';
import { reorderItems, sortByPosition } from '@/domain/checklist-order';
import type { ChecklistTemplate } from '@/domain/content/item-schemas';
import { createPositionAllocator } from '@/domain/position-allocator';
import { createChecklistRepository } from '@/services/db/repositories/checklist.repository';

import type { StoreDependencies } from './store-dependencies';
import type { UndoAction } from './toasts.store';

export type ChecklistsState = {
  /** Newest first. A checklist or item that a write did not change keeps its identity. */
  checklists: Checklist[];
  loadChecklists: () => Promise<void>;
  /** Copies the items of `template`, when given. Resolves to the id of the new checklist. */
  createChecklist: (name: string, template?: ChecklistTemplate) => Promise<string>;
  renameChecklist: (checklistId: string, name: string) => Promise<void>;
  /** Resolves to null when `checklistId` is already deleted. */
  deleteChecklist: (checklistId: string) => Promise<UndoAction | null>;
  addItems: (checklistId: string, texts: readonly string[]) => Promise<void>;
  updateItem: (checklistId: string, itemId: string, changes: ChecklistItemChanges) => Promise<void>;
  moveItem: (checklistId: string, itemId: string, toIndex: number) => Promise<void>;
  uncheckAllItems: (checklistId: string) => Promise<void>;
  /** Resolves to null when `itemId` is already deleted. */
  deleteItem: (checklistId: string, itemId: string) => Promise<UndoAction | null>;
};

export function createChecklistsStore({
  adapters: { system },
  database,
}: StoreDependencies): StoreApi<ChecklistsState> {
  const repository = createChecklistRepository(database);
  const mutex = new Mutex();
  const { getNextPosition, reservePosition } = createPositionAllocator();

  /** Each action derives its write from the state that the previous action published. */
  function serializeAction<Arguments extends unknown[], Result>(
    action: (...actionArguments: Arguments) => Promise<Result>,
  ): (...actionArguments: Arguments) => Promise<Result> {
    return (...actionArguments) => mutex.runExclusive(() => action(...actionArguments));
  }

  function appendItems(items: ChecklistItem[], texts: readonly string[]): ChecklistItem[] {
    const firstPosition = getNextPosition(items);
    const newItems = texts.map((text, index) => ({
      id: system.createUuid(),
      text,
      done: false,
      dueDate: null,
      note: null,
      position: firstPosition + index,
    }));
    return [...items, ...newItems];
  }

  return createStore<ChecklistsState>()((set, get) => {
    async function insertChecklist(checklist: Checklist): Promise<void> {
      await repository.saveChecklist(checklist);
      set({ checklists: sortByPosition([...get().checklists, checklist]).reverse() });
    }

    async function updateChecklist(
      checklistId: string,
      getChanges: (stored: Checklist) => Partial<Pick<Checklist, 'name' | 'items'>>,
    ): Promise<void> {
      const stored = findChecklist(get().checklists, checklistId);
      if (!stored) throw new Error(`No checklist has checklistId ${checklistId}`);
      const updated = { ...stored, ...getChanges(stored), updatedAt: system.getNow() };
      await repository.saveChecklist(updated, stored.items);
      set({ checklists: get().checklists.map((other) => (other === stored ? updated : other)) });
    }

    return {
      checklists: [],
      loadChecklists: serializeAction(async () => {
        set({ checklists: await repository.listChecklists() });
      }),
      createChecklist: serializeAction(async (name, template) => {
        const id = system.createUuid();
        const now = system.getNow();
        await insertChecklist({
          id,
          name,
          stage: template?.stage ?? null,
          templateId: template?.id ?? null,
          position: getNextPosition(get().checklists),
          createdAt: now,
          updatedAt: now,
          items: appendItems([], template?.items ?? []),
        });
        return id;
      }),
      renameChecklist: serializeAction((checklistId, name) =>
        updateChecklist(checklistId, () => ({ name })),
      ),
      deleteChecklist: serializeAction(async (checklistId) => {
        const checklist = findChecklist(get().checklists, checklistId);
        if (!checklist) return null;
        await repository.deleteChecklist(checklistId);
        reservePosition(checklist);
        set({ checklists: get().checklists.filter((other) => other !== checklist) });
        return serializeAction(() => insertChecklist(checklist));
      }),
      addItems: serializeAction((checklistId, texts) =>
        updateChecklist(checklistId, ({ items }) => ({ items: appendItems(items, texts) })),
      ),
      updateItem: serializeAction((checklistId, itemId, changes) =>
        updateChecklist(checklistId, ({ items }) => ({
          items: items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
        })),
      ),
      moveItem: serializeAction((checklistId, itemId, toIndex) =>
        updateChecklist(checklistId, ({ items }) => ({
          items: reorderItems(items, itemId, toIndex),
        })),
      ),
      uncheckAllItems: serializeAction((checklistId) =>
        updateChecklist(checklistId, ({ items }) => ({
          items: items.map((item) => (item.done ? { ...item, done: false } : item)),
        })),
      ),
      deleteItem: serializeAction(async (checklistId, itemId) => {
        const item = findItem(get().checklists, checklistId, itemId);
        if (!item) return null;
        await updateChecklist(checklistId, ({ items }) => ({
          items: items.filter((other) => other !== item),
        }));
        reservePosition(item);
        return serializeAction(() =>
          updateChecklist(checklistId, ({ items }) => ({
            items: sortByPosition([...items, item]),
          })),
        );
      }),
    };
  });
}
