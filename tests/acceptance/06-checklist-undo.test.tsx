import { screen } from '@testing-library/react-native';
import {
  selectTab,
  advanceTime,
  changeDevice,
  launchApp,
  restartApp,
  tapControl,
} from '@tests/support/app-driver';
import { swipeRow } from '@tests/support/checklist-driver';

const WITH_CHECKLISTS = { url: '/checklists', recordScale: 1 };
const NAME = 'Around the house';
const ROW_LABEL = 'Around the house, 3 of 8 done, 1 overdue';

test('undo within 5 s restores the checklist with its items', async () => {
  await launchApp(WITH_CHECKLISTS);
  await swipeRow(NAME);
  expect(screen.queryByText(NAME)).toBeNull();

  await advanceTime(4900);
  await tapControl('Undo');

  expect(screen.getByLabelText(ROW_LABEL)).toBeVisible();
});

test('the deletion is committed before the undo timeout', async () => {
  const phone = await launchApp(WITH_CHECKLISTS);
  await swipeRow(NAME);

  await restartApp(phone, '/checklists');

  expect(screen.queryByText(NAME)).toBeNull();
});

test('each deletion has its own 5 s, across tab changes', async () => {
  await launchApp(WITH_CHECKLISTS);
  await swipeRow('Before Sam leaves');
  await advanceTime(3000);
  await swipeRow(NAME);
  await selectTab('Tips');

  await advanceTime(2000);
  await tapControl('Undo');
  await selectTab('Checklists');

  expect(screen.getByLabelText(ROW_LABEL)).toBeVisible();
  expect(screen.queryByText('Before Sam leaves')).toBeNull();
});

test('undo has no timeout while a screen reader is enabled', async () => {
  await launchApp({ ...WITH_CHECKLISTS, device: { isScreenReaderEnabled: true } });
  await swipeRow(NAME);

  await advanceTime(6000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('a deletion from the menu returns to the list and can be undone', async () => {
  await launchApp(WITH_CHECKLISTS);
  await tapControl(ROW_LABEL);
  await tapControl('More actions');
  await tapControl('Delete checklist');

  await tapControl('Undo');

  expect(screen.getByLabelText(ROW_LABEL)).toBeVisible();
});

test('a failed undo can be retried', async () => {
  const phone = await launchApp(WITH_CHECKLISTS);
  await swipeRow(NAME);
  await changeDevice(phone, { isStorageFull: true });
  await tapControl('Undo');
  await changeDevice(phone, { isStorageFull: false });

  await tapControl('Undo');

  expect(screen.getByLabelText(ROW_LABEL)).toBeVisible();
});
