import { createTestPhone, startApplication } from '@tests/support/test-phone';

const INJECTED_ERROR = new Error('Injected failure');
const TEMPLATE = { id: 'packing', stage: 'pre', name: 'Packing', items: ['Boots', 'Socks'] };
const DRAFT = { topic: 'help', message: 'Hello', replyAddress: '' };
const STORED_PHOTO_URI = 'file:///cache/stored.jpg';

/** Returns the data of `store`, without its actions. */
function getStoreData(store) {
  return Object.entries(store.getState()).filter(([, value]) => typeof value !== 'function');
}

function getDeploymentValues({ deployment: { title, role, startAt, returnAt, clockMode } }) {
  return { title, role, startAt, returnAt, clockMode };
}

function getChecklistId({ checklists }) {
  return checklists[0].id;
}

function getItemIds({ checklists }) {
  return [checklists[0].id, checklists[0].items[0].id];
}

const WRITE_ACTIONS = [
  ['checklists', 'createChecklist', () => ['Packing', TEMPLATE]],
  ['checklists', 'renameChecklist', (state) => [getChecklistId(state), 'Chores']],
  ['checklists', 'deleteChecklist', (state) => [getChecklistId(state)]],
  ['checklists', 'addItems', (state) => [getChecklistId(state), ['Milk', 'Eggs']]],
  ['checklists', 'uncheckAllItems', (state) => [getChecklistId(state)]],
  ['checklists', 'updateItem', (state) => [...getItemIds(state), { note: 'Upstairs' }]],
  ['checklists', 'moveItem', (state) => [...getItemIds(state), 3]],
  ['checklists', 'deleteItem', getItemIds],
  ['contact', 'saveDraft', () => [DRAFT]],
  [
    'deployment',
    'saveDeployment',
    (state) => [{ ...getDeploymentValues(state), photoUri: 'file:///cache/other.jpg' }],
  ],
  ['deployment', 'cycleClockMode', () => []],
  ['deployment', 'deleteDeployment', () => []],
  ['parcels', 'addParcel', ({ parcels }) => [parcels[0]]],
  ['parcels', 'saveParcel', ({ parcels }) => [{ ...parcels[0], contents: 'Tea' }]],
  ['parcels', 'setParcelStatus', ({ parcels }) => [parcels[0].id, 'lost']],
  ['parcels', 'deleteParcel', ({ parcels }) => [parcels[0].id]],
  ['profile', 'updatePreferences', () => [{ language: 'fr' }]],
  ['tips', 'markTipRead', () => ['tip-1']],
  ['tips', 'setBookmarked', () => ['tip-1', true]],
];

/** Starts the application with the sample records and a background photo. */
async function createFixture() {
  const phone = await createTestPhone({ recordScale: 1 });
  const { stores } = await startApplication(phone);
  const state = stores.deployment.getState();
  await state.saveDeployment({ ...getDeploymentValues(state), photoUri: STORED_PHOTO_URI });
  return { phone, stores };
}

function runAction(store, actionName, getArguments) {
  const state = store.getState();
  return state[actionName](...getArguments(state));
}

async function countStatements(storeName, actionName, getArguments) {
  const { phone, stores } = await createFixture();
  const runAsync = jest.spyOn(phone.connection, 'runAsync');
  await runAction(stores[storeName], actionName, getArguments);
  return runAsync.mock.calls.length;
}

function injectStatementFailure(connection, failingIndex: number) {
  const { runAsync } = connection;
  let statementIndex = 0;
  connection.runAsync = (sql, parameters) =>
    statementIndex++ === failingIndex ? Promise.reject(INJECTED_ERROR) : runAsync(sql, parameters);
}

test.each(WRITE_ACTIONS)(
  '%s.%s rejects and changes nothing, whichever of its SQL statements fails',
  async (storeName, actionName, getArguments) => {
    const statementCount = await countStatements(storeName, actionName, getArguments);
    expect(statementCount).toBeGreaterThan(0);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      const { phone, stores } = await createFixture();
      const expectedData = getStoreData(stores[storeName]);
      const [photoFileName] = phone.adapters.photos.storedFileNames;
      injectStatementFailure(phone.connection, failingIndex);

      await expect(runAction(stores[storeName], actionName, getArguments)).rejects.toBe(
        INJECTED_ERROR,
      );

      const restartedStores = (await startApplication(phone)).stores;
      expect(getStoreData(stores[storeName])).toEqual(expectedData);
      expect(getStoreData(restartedStores[storeName])).toEqual(expectedData);
      expect(phone.adapters.photos.storedFileNames).toContain(photoFileName);
    }
  },
);
