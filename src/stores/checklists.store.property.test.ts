import { createSqlConnection } from '@tests/support/sql-connection';
import { createTestPhone } from '@tests/support/test-phone';
import fc from 'fast-check';

import { createI18n } from '@/bootstrap/create-i18n';
import { openDatabase } from '@/services/db/open-database';
import { createChecklistRepository } from '@/services/db/repositories/checklist.repository';

import { createChecklistsStore } from './checklists.store';

const RUN_PARAMETERS = { seed: 20250401, numRuns: 100 };
const i18n = createI18n('en');

// The reference model is an array in which a deleted entry keeps its index and is only flagged.
const listLiveEntries = (model) => model.filter(({ undoDeletion }) => !undoDeletion);
const selectEntry = (entries, index: number) => entries[index % entries.length];

const OPERATIONS = {
  async addItem({ store, checklistId, model }, { text }) {
    await store.getState().addItems(checklistId, [text]);
    model.push({ id: store.getState().checklists[0].items.at(-1).id, text, done: false });
  },
  async moveItem({ store, checklistId, model }, { index, toIndex }) {
    const entries = listLiveEntries(model);
    const entry = selectEntry(entries, index);
    if (!entry) return;
    await store.getState().moveItem(checklistId, entry.id, toIndex);
    const modelIndexes = entries.map((other) => model.indexOf(other));
    entries.splice(entries.indexOf(entry), 1);
    entries.splice(toIndex, 0, entry);
    for (const modelIndex of modelIndexes) model[modelIndex] = entries.shift();
  },
  async toggleItem({ store, checklistId, model }, { index }) {
    const entry = selectEntry(listLiveEntries(model), index);
    if (!entry) return;
    entry.done = !entry.done;
    await store.getState().updateItem(checklistId, entry.id, { done: entry.done });
  },
  async deleteItem({ store, checklistId, model }, { index }) {
    const entry = selectEntry(listLiveEntries(model), index);
    if (!entry) return;
    entry.undoDeletion = await store.getState().deleteItem(checklistId, entry.id);
  },
  async undoDeletion({ model }, { index }) {
    const entry = selectEntry(
      model.filter(({ undoDeletion }) => undoDeletion),
      index,
    );
    if (!entry) return;
    await entry.undoDeletion();
    entry.undoDeletion = null;
  },
};

const operationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('addItem', ...Object.keys(OPERATIONS)),
    text: fc.string({ unit: 'grapheme', minLength: 1 }),
    index: fc.nat(20),
    toIndex: fc.nat(8),
  }),
  { maxLength: 60, size: 'max' },
);

async function runOperations(operations) {
  const { adapters, database, connection } = await createTestPhone();
  const store = createChecklistsStore({ adapters, database, i18n });
  const checklistId = await store.getState().createChecklist('Errands');
  const model = [];
  for (const operation of operations) {
    await OPERATIONS[operation.name]({ store, checklistId, model }, operation);
  }
  const reopenedDatabase = await openDatabase(await createSqlConnection(connection.exportBytes()));

  return {
    expectedItems: listLiveEntries(model).map(({ id, text, done }) => ({ id, text, done })),
    publishedChecklists: store.getState().checklists,
    reopenedChecklists: await createChecklistRepository(reopenedDatabase).listChecklists(),
  };
}

test('random operations match the reference model before and after reopening the database', async () => {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { expectedItems, publishedChecklists, reopenedChecklists } =
        await runOperations(operations);

      expect(publishedChecklists[0].items).toMatchObject(expectedItems);
      expect(reopenedChecklists).toEqual(publishedChecklists);
    }),
    RUN_PARAMETERS,
  );
});
