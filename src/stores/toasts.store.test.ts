import { createTestPhone, listActivities, startApplication } from '@tests/support/test-phone';

async function createFixture(device = {}) {
  jest.useFakeTimers();
  const phone = await createTestPhone({ device });
  const { toasts } = (await startApplication(phone)).stores;
  return {
    phone,
    ...toasts.getState(),
    listMessages: () => toasts.getState().toasts.map(({ message }) => message),
  };
}

test('each toast has its own 5 s', async () => {
  const { showToast, listMessages } = await createFixture();
  showToast('First', jest.fn());
  await jest.advanceTimersByTimeAsync(3000);
  showToast('Second', jest.fn());

  await jest.advanceTimersByTimeAsync(2000);

  expect(listMessages()).toEqual(['Second']);
});

test('with a screen reader, undo waits until it is dismissed', async () => {
  const { showToast, listMessages } = await createFixture({ isScreenReaderEnabled: true });
  showToast('Deleted', jest.fn());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listMessages()).toEqual(['Deleted']);
});

test('a toast is announced', async () => {
  const { phone, showToast } = await createFixture();

  showToast('Saved');

  expect(listActivities(phone, 'announceMessage')).toEqual(['Saved']);
});

test('a double tap undoes once', async () => {
  const { showToast, undoToast } = await createFixture();
  const onUndo = jest.fn();
  showToast('Deleted', onUndo);

  await Promise.all([undoToast(1), undoToast(1)]);

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a failed undo can be tried again', async () => {
  const { showToast, undoToast } = await createFixture();
  const onUndo = jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL'));
  showToast('Deleted', onUndo);
  await undoToast(1);

  await undoToast(2);

  expect(onUndo).toHaveBeenCalledTimes(2);
});
