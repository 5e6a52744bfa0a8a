import { screen } from '@testing-library/react-native';

import { changeDevice, launchApp, tapControl } from './support/app-driver';

const CHECKLIST_MENU = [/^Around the house/, 'More actions'];

async function tapControls(names) {
  for (const name of names) await tapControl(name);
}

test.each([
  ['deleting a checklist', '/checklists', [...CHECKLIST_MENU, 'Delete checklist']],
  ['renaming a checklist', '/checklists', [...CHECKLIST_MENU, 'Rename', 'Save']],
  ['resetting a checklist', '/checklists', [...CHECKLIST_MENU, 'Reset all', 'Reset all']],
  [
    'deleting an item',
    '/checklists',
    [/^Around the house/, 'Move or delete Fix the back gate', 'Delete item'],
  ],
  [
    'moving an item',
    '/checklists',
    [/^Around the house/, 'Move or delete Fix the back gate', 'Move up'],
  ],
  ['deleting a parcel', '/parcels', [/^Holiday box/, 'Delete']],
])('%s with full storage tells the user', async (_description, url, controlNames) => {
  await changeDevice(await launchApp({ url, recordScale: 1 }), { isStorageFull: true });

  await tapControls(controlNames);

  expect(screen.getByText('Couldn’t save that – try again')).toBeVisible();
});

test('a failed copy tells the user', async () => {
  const phone = await launchApp({ url: '/contact' });
  jest.spyOn(phone.adapters.system, 'copyText').mockRejectedValue(new Error('Clipboard failure'));

  await tapControl(/^Copy /);

  expect(screen.getByText('Couldn’t copy – try again')).toBeVisible();
});
