import { createTestPhone, startApplication } from '@tests/support/test-phone';

async function createChecklistFixture() {
  const phone = await createTestPhone();
  const store = (await startApplication(phone)).stores.checklists;
  const actions = store.getState();
  const checklistId = await actions.createChecklist('Errands');
  await actions.addItems(checklistId, ['A', 'B', 'C']);
  const getChecklists = () => store.getState().checklists;

  return {
    phone,
    actions,
    checklistId,
    itemIds: Object.fromEntries(getChecklists()[0].items.map(({ text, id }) => [text, id])),
    getChecklists,
    getItemTexts: () => getChecklists()[0].items.map(({ text }) => text),
    reloadChecklists: async () =>
      (await startApplication(phone)).stores.checklists.getState().checklists,
  };
}

test('keeps a moved order after a toggle and a restart', async () => {
  const { actions, checklistId, itemIds, reloadChecklists } = await createChecklistFixture();

  await actions.moveItem(checklistId, itemIds.C, 0);
  await actions.updateItem(checklistId, itemIds.A, { done: true });

  expect((await reloadChecklists())[0].items).toMatchObject([
    { text: 'C' },
    { text: 'A', done: true },
    { text: 'B' },
  ]);
});

test('undo restores the id, order, check, note and date of an item', async () => {
  const { actions, checklistId, itemIds, getChecklists, reloadChecklists } =
    await createChecklistFixture();
  await actions.updateItem(checklistId, itemIds.B, {
    done: true,
    note: 'Note',
    dueDate: '2025-04-02',
  });
  const expectedItems = getChecklists()[0].items;

  const undoDeletion = await actions.deleteItem(checklistId, itemIds.B);
  await undoDeletion();

  expect((await reloadChecklists())[0].items).toEqual(expectedItems);
});

test('undos in deletion order restore the items ahead of one added since', async () => {
  const { actions, checklistId, itemIds, getItemTexts } = await createChecklistFixture();
  const undoFirstDeletion = await actions.deleteItem(checklistId, itemIds.B);
  const undoSecondDeletion = await actions.deleteItem(checklistId, itemIds.C);
  await actions.addItems(checklistId, ['D']);

  await undoFirstDeletion();
  await undoSecondDeletion();

  expect(getItemTexts()).toEqual(['A', 'B', 'C', 'D']);
});

test('undo restores a checklist behind one created since', async () => {
  const { actions, checklistId, getChecklists, reloadChecklists } = await createChecklistFixture();
  const [expectedChecklist] = getChecklists();
  const undoDeletion = await actions.deleteChecklist(checklistId);
  await actions.createChecklist('Newer');

  await undoDeletion();

  expect(await reloadChecklists()).toMatchObject([{ name: 'Newer' }, expectedChecklist]);
});

test('the undo of an item rejects while its checklist is deleted', async () => {
  const { actions, checklistId, itemIds } = await createChecklistFixture();
  const undoItemDeletion = await actions.deleteItem(checklistId, itemIds.A);
  await actions.deleteChecklist(checklistId);

  await expect(undoItemDeletion()).rejects.toThrow('No checklist has checklistId');
});

test('deleting a checklist deletes its item rows', async () => {
  const { phone, actions, checklistId } = await createChecklistFixture();

  await actions.deleteChecklist(checklistId);

  expect(await phone.database.getRows('SELECT * FROM checklist_items')).toEqual([]);
});

test.each(['deleteChecklist', 'deleteItem'])(
  'a repeated %s returns one undo',
  async (actionName) => {
    const { actions, checklistId, itemIds } = await createChecklistFixture();

    const results = await Promise.all([
      actions[actionName](checklistId, itemIds.A),
      actions[actionName](checklistId, itemIds.A),
    ]);

    expect(results).toEqual([expect.any(Function), null]);
  },
);

test('saves more items than one SQL statement holds', async () => {
  const { actions, checklistId, getChecklists, reloadChecklists } = await createChecklistFixture();

  await actions.addItems(
    checklistId,
    Array.from({ length: 250 }, (_, index) => `Item ${index}`),
  );

  expect(await reloadChecklists()).toEqual(getChecklists());
});

test('applies every one of several concurrent writes', async () => {
  const { actions, checklistId, itemIds, getItemTexts } = await createChecklistFixture();

  await Promise.all([
    actions.addItems(checklistId, ['D']),
    actions.moveItem(checklistId, itemIds.A, 3),
    actions.addItems(checklistId, ['E']),
  ]);

  expect(getItemTexts()).toEqual(['B', 'C', 'D', 'A', 'E']);
});

test.each([
  ['createChecklist', () => ['Other']],
  ['renameChecklist', ({ checklistId }) => [checklistId, 'Other']],
  ['deleteChecklist', ({ checklistId }) => [checklistId]],
  ['addItems', ({ checklistId }) => [checklistId, ['D']]],
  ['updateItem', ({ checklistId, itemIds }) => [checklistId, itemIds.B, { done: true }]],
  ['moveItem', ({ checklistId, itemIds }) => [checklistId, itemIds.A, 2]],
  ['uncheckAllItems', ({ checklistId }) => [checklistId]],
  ['deleteItem', ({ checklistId, itemIds }) => [checklistId, itemIds.A]],
])(
  '%s rejects and publishes nothing when the storage is full',
  async (actionName, getArguments) => {
    const fixture = await createChecklistFixture();
    const expectedChecklists = fixture.getChecklists();
    fixture.phone.device.setState({ isStorageFull: true });

    await expect(fixture.actions[actionName](...getArguments(fixture))).rejects.toThrow(/full/i);

    expect(fixture.getChecklists()).toBe(expectedChecklists);
  },
);
