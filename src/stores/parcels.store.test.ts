import { createTestPhone, startApplication } from '@tests/support/test-phone';

import type { ParcelFields } from '@/domain/parcel';

const FIELDS: ParcelFields = {
  contents: 'Socks',
  sentOn: '2025-03-20',
  weightKg: 2.5,
  trackingNumber: null,
  status: 'sent',
};

/** The store holds three parcels of one date, in the order C, B, A. */
async function createParcelsFixture() {
  const phone = await createTestPhone();
  const { getState } = (await startApplication(phone)).stores.parcels;
  for (const contents of ['A', 'B', 'C']) await getState().addParcel({ ...FIELDS, contents });
  return {
    phone,
    getState,
    middleParcel: getState().parcels[1],
    listStoredParcels: async () =>
      (await startApplication(phone)).stores.parcels.getState().parcels,
  };
}

test('orders parcels by descending date, then by descending insertion order', async () => {
  const { getState, listStoredParcels } = await createParcelsFixture();

  await getState().addParcel({ ...FIELDS, contents: 'Older', sentOn: '2025-03-19' });

  expect((await listStoredParcels()).map(({ contents }) => contents)).toEqual([
    'C',
    'B',
    'A',
    'Older',
  ]);
});

test('stores emoji, quotes and markup unchanged', async () => {
  const { getState, middleParcel, listStoredParcels } = await createParcelsFixture();
  const text = `📦 Sam's "box"; <b>100%</b> --`;
  const editedParcel = { ...middleParcel, contents: text, trackingNumber: text };

  await getState().saveParcel(editedParcel);

  expect(await listStoredParcels()).toContainEqual(editedParcel);
});

test('keeps the leading zeros of a tracking number', async () => {
  const { getState, listStoredParcels } = await createParcelsFixture();

  await getState().addParcel({ ...FIELDS, trackingNumber: '0012' });

  expect((await listStoredParcels())[0].trackingNumber).toBe('0012');
});

test('stores a status change', async () => {
  const { getState, middleParcel, listStoredParcels } = await createParcelsFixture();

  await getState().setParcelStatus(middleParcel.id, 'lost');

  expect((await listStoredParcels()).map(({ status }) => status)).toEqual(['sent', 'lost', 'sent']);
});

test('commits a deletion at once', async () => {
  const { getState, middleParcel, listStoredParcels } = await createParcelsFixture();

  await getState().deleteParcel(middleParcel.id);

  expect(await listStoredParcels()).toMatchObject([{ contents: 'C' }, { contents: 'A' }]);
});

test('restores a deleted parcel with its id, fields and order', async () => {
  const { getState, middleParcel, listStoredParcels } = await createParcelsFixture();
  const expectedParcels = getState().parcels;
  const undoDeletion = await getState().deleteParcel(middleParcel.id);

  await undoDeletion();

  expect(await listStoredParcels()).toEqual(expectedParcels);
});

test('a parcel added between a deletion and its undo stays first', async () => {
  const { getState } = await createParcelsFixture();
  const undoDeletion = await getState().deleteParcel(getState().parcels[0].id);
  await getState().addParcel({ ...FIELDS, contents: 'D' });

  await undoDeletion();

  expect(getState().parcels.map(({ contents }) => contents)).toEqual(['D', 'C', 'B', 'A']);
});

test('only the first of two concurrent deletions returns an undo', async () => {
  const { getState, middleParcel } = await createParcelsFixture();
  const { deleteParcel } = getState();

  const results = await Promise.all([deleteParcel(middleParcel.id), deleteParcel(middleParcel.id)]);

  expect(results).toEqual([expect.any(Function), null]);
});

test('only the first of two concurrent status changes returns an undo', async () => {
  const { getState, middleParcel } = await createParcelsFixture();
  const markReceived = () => getState().setParcelStatus(middleParcel.id, 'received');

  expect(await Promise.all([markReceived(), markReceived()])).toEqual([expect.any(Function), null]);
});

test('a status change does not restore a deleted parcel', async () => {
  const { getState, middleParcel } = await createParcelsFixture();
  await getState().deleteParcel(middleParcel.id);

  await getState().setParcelStatus(middleParcel.id, 'lost');

  expect(getState().parcels).toHaveLength(2);
});

test('loadParcels replaces the state', async () => {
  const { phone, getState } = await createParcelsFixture();
  await phone.database.runStatement('DELETE FROM parcels');

  await getState().loadParcels();

  expect(getState().parcels).toEqual([]);
});

test.each([
  ['addParcel', (state) => state.addParcel(FIELDS)],
  ['saveParcel', (state) => state.saveParcel({ ...state.parcels[0], contents: 'Edited' })],
  ['setParcelStatus', (state) => state.setParcelStatus(state.parcels[0].id, 'lost')],
  ['deleteParcel', (state) => state.deleteParcel(state.parcels[0].id)],
])('%s rejects and publishes nothing when the storage is full', async (_actionName, runAction) => {
  const { phone, getState } = await createParcelsFixture();
  const expectedParcels = getState().parcels;
  phone.device.setState({ isStorageFull: true });

  await expect(runAction(getState())).rejects.toThrow('isStorageFull');

  expect(getState().parcels).toBe(expectedParcels);
});
