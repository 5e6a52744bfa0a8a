import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  launchApp,
  pickTime,
  sendEvent,
  tapControl,
  typeText,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { swipeRow } from '@tests/support/checklist-driver';

import {
  CHECKLIST,
  CHECKLIST_MENU,
  ITEM_FORM,
  ITEM_MENU,
  launchWithRecords,
  PARCEL,
  SAVED_PDF_REMOVAL,
  tapControls,
} from './stress-driver';

const INJECTED_ERROR = new Error('Injected failure');

async function launchWithFullStorage(url: string, options = {}) {
  const phone = await launchWithRecords(url, options);
  await changeDevice(phone, { isStorageFull: true });
  return phone;
}

describe('with full storage', () => {
  test.each([
    ['deleting a checklist', '/checklists', [...CHECKLIST_MENU, 'Delete checklist']],
    ['resetting a checklist', '/checklists', [...CHECKLIST_MENU, 'Reset all', 'Reset all']],
    ['deleting an item from its menu', '/checklists', [...ITEM_MENU, 'Delete item']],
    ['deleting an item from its form', '/checklists', [...ITEM_FORM, 'Delete item']],
    ['moving an item', '/checklists', [...ITEM_MENU, 'Move up']],
    ['deleting a parcel', '/parcels', [PARCEL, 'Delete']],
  ])('%s tells the user', async (_description, url, controlNames) => {
    await launchWithFullStorage(url);

    await tapControls(controlNames);

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  });

  test.each([
    ['a new checklist', '/checklists/blank', [], 'Name', 'Create checklist'],
    ['a rename', '/checklists', [...CHECKLIST_MENU, 'Rename'], 'Name', 'Save'],
    ['a parcel edit', '/parcels', [PARCEL, 'Edit parcel'], 'Contents', 'Save'],
  ])(
    '%s tells the user and keeps the input',
    async (_description, url, controlNames, label, submitName) => {
      await launchWithFullStorage(url);
      await tapControls(controlNames);
      await typeText(label, 'Socks');

      await tapControl(submitName);

      expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
      expect(screen.getByLabelText(label)).toHaveDisplayValue('Socks');
    },
  );

  test.each([
    ['Around the house', '/checklists', []],
    ['Fix the back gate', '/checklists', [CHECKLIST]],
    ['Holiday box', '/parcels', []],
  ])('swiping "%s" tells the user and keeps the row', async (text, url, controlNames) => {
    await launchWithFullStorage(url);
    await tapControls(controlNames);

    await swipeRow(text);

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('dragging an item tells the user', async () => {
    await launchWithFullStorage('/checklists');
    await tapControl(CHECKLIST);
    // Jest has no gestures. e2e/checklists.spec.ts tests the drag itself.
    const [grid] = screen.UNSAFE_getAllByProps({ customHandle: true });

    await sendEvent(grid, 'dragEnd', { key: grid.props.data[0], fromIndex: 0, toIndex: 1 });

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  });

  test('choosing a parcel status tells the user and keeps the stored one', async () => {
    await launchWithFullStorage('/parcels');
    await tapControl(PARCEL);

    await tapControl('Lost', 'radio');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText(/^Holiday box.*Received$/)).toBeOnTheScreen();
  });

  test('choosing a reminder time tells the user and keeps the schedule', async () => {
    const phone = await launchWithFullStorage('/settings', { preferences: { pushEnabled: true } });

    await pickTime('Reminder time', '07:30');

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(phone.adapters.pushService.dailyReminder).toMatchObject({ time: '19:00' });
  });

  test('saving a photo tells the user and keeps the selection', async () => {
    await launchWithFullStorage('/clock-settings');

    await tapControls([/^Background photo/, 'Save']);

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
    expect(screen.getByText('Remove photo')).toBeVisible();
  });
});

test.each([
  ['an item deletion', '/checklists', [...ITEM_MENU, 'Delete item'], 'Fix the back gate'],
  ['a parcel deletion', '/parcels', [PARCEL, 'Delete'], PARCEL],
  ['a status change', '/parcels', [/^Mark as received/], /^Mark as received/],
])('a failed undo of %s can be retried', async (_description, url, controlNames, restoredLabel) => {
  const phone = await launchWithRecords(url);
  await tapControls(controlNames);
  await changeDevice(phone, { isStorageFull: true });
  await tapControl('Undo');
  expect(screen.getByText('Couldn’t undo – try again')).toBeVisible();
  await changeDevice(phone, { isStorageFull: false });

  await tapControl('Undo');

  expect(screen.getByLabelText(restoredLabel)).toBeOnTheScreen();
});

test('a failed removal of a download tells the user and keeps the PDF', async () => {
  const phone = await launchWithRecords('/resources');
  await tapControls(SAVED_PDF_REMOVAL);
  jest.spyOn(phone.adapters.pdfFiles, 'deleteFile').mockRejectedValue(INJECTED_ERROR);

  await tapControl('Remove download');

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  expect(screen.getByText('Saved')).toBeVisible();
});

test('a failed notification registration tells the user and leaves reminders off', async () => {
  const phone = await launchApp({ url: '/settings' });
  jest.spyOn(phone.adapters.pushService, 'register').mockRejectedValue(INJECTED_ERROR);

  await tapControl(/^Notifications/, 'switch');

  expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeVisible();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a failed copy tells the user', async () => {
  await launchApp({ url: '/contact', device: { canCopyText: false } });

  await tapControl(/^Copy /);

  expect(screen.getByText('Couldn’t copy – try again')).toBeVisible();
});
