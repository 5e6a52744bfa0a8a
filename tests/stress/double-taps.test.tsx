import { screen } from '@testing-library/react-native';
import {
  doubleTapControl,
  launchApp,
  pickDate,
  selectTab,
  tapControl,
  typeText,
  WRITE_FAILED_MESSAGE,
} from '@tests/support/app-driver';
import { listItemTexts } from '@tests/support/checklist-driver';
import { launchChecklist } from '@tests/support/checklist-fixture';
import { launchEvents } from '@tests/support/event-fixture';
import { listActivities } from '@tests/support/test-phone';
import { screen as routerScreen } from 'expo-router/testing-library';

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

/** Opens Checklists from Home, so that the history has an entry for a surplus back navigation. */
async function openChecklists() {
  await launchWithRecords('/');
  await selectTab('Checklists');
}

describe('a double tap', () => {
  test.each([
    ['Back in the item form', ITEM_FORM, 'Back'],
    ['Save in the item form', ITEM_FORM, 'Save'],
    ['Delete in the item form', ITEM_FORM, 'Delete item'],
    ['Save in the rename form', [...CHECKLIST_MENU, 'Rename'], 'Save'],
  ])('on %s closes only that form', async (_description, controlNames, name) => {
    await openChecklists();
    await tapControls(controlNames);

    await doubleTapControl(name);

    expect(screen.getByRole('heading', { name: 'Around the house' })).toBeVisible();
  });

  test.each([
    ['a checklist', '/checklists', [], CHECKLIST],
    ['an item', '/checklists', [CHECKLIST], 'Edit Fix the back gate'],
    ['a tip', '/tips', [], /^First tip/],
    ['"Log a parcel"', '/parcels', [], 'Log a parcel'],
    ['the clock settings button', '/', [], 'Clock settings'],
  ])('on %s opens one screen', async (_description, url, controlNames, name) => {
    await launchWithRecords(url);
    await tapControls(controlNames);
    const expectedPathname = routerScreen.getPathname();

    await doubleTapControl(name);

    await tapControl('Back');
    expect(routerScreen.getPathname()).toBe(expectedPathname);
  });

  test.each([
    ['a checklist', '/checklists', CHECKLIST_MENU, 'Delete checklist'],
    ['an item', '/checklists', ITEM_MENU, 'Delete item'],
    ['a parcel', '/parcels', [PARCEL], 'Delete'],
  ])('that deletes %s offers one undo', async (_description, url, controlNames, name) => {
    await launchWithRecords(url);
    await tapControls(controlNames);

    await doubleTapControl(name);

    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
    expect(screen.queryByText(WRITE_FAILED_MESSAGE)).toBeNull();
  });

  test.each([
    ['Save', ['Clock settings'], /^Until Sam is home/],
    ['Delete', ['Clock settings', 'Delete deployment'], /Set your dates/],
  ])('on %s in Clock settings writes once', async (name, controlNames, expectedName) => {
    const phone = await launchApp();
    await tapControls(controlNames);
    const runAsync = jest.spyOn(phone.connection, 'runAsync');

    await doubleTapControl(name);

    expect(runAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  test('on "Create checklist" creates one checklist', async () => {
    const phone = await launchApp({ url: '/checklists/blank' });
    await typeText('Name', 'Errands');

    await doubleTapControl('Create checklist');

    expect(await phone.database.getRows('SELECT name FROM checklists')).toEqual([
      { name: 'Errands' },
    ]);
  });

  test('on "Move up" moves the item by one index', async () => {
    await launchChecklist(['Milk', 'Eggs', 'Tea']);
    await tapControl('Move or delete Tea');

    await doubleTapControl('Move up');

    expect(listItemTexts()).toEqual(['Milk', 'Tea', 'Eggs']);
  });

  test('on Save in onboarding opens Home with the picked date', async () => {
    await launchApp({ isFreshInstall: true, url: '/onboarding/dates' });
    await pickDate('Return date', '2025-04-11');

    await doubleTapControl('Save');

    expect(screen.getByRole('button', { name: /^Until homecoming, 10 days/ })).toBeVisible();
  });

  test('on Skip in onboarding opens Home', async () => {
    await launchApp({ isFreshInstall: true, url: '/onboarding/dates' });

    await doubleTapControl('Skip');

    expect(screen.getByText('Set your dates')).toBeVisible();
  });

  test('on "Erase everything" erases once', async () => {
    const phone = await launchWithRecords('/settings');
    const clearCache = jest.spyOn(phone.adapters.officeMap, 'clearCache');
    await tapControl('Erase all my data');

    await doubleTapControl('Erase everything');

    expect(clearCache).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Your data has been erased')).toBeVisible();
  });

  test('on "Remove download" reports one removal and no failure', async () => {
    await launchWithRecords('/resources');
    await tapControls(SAVED_PDF_REMOVAL);

    await doubleTapControl('Remove download');

    expect(screen.getAllByText('Download removed')).toHaveLength(1);
    expect(screen.queryByText(WRITE_FAILED_MESSAGE)).toBeNull();
  });

  test('on "Refresh content" makes one request', async () => {
    const phone = await launchWithRecords('/settings');
    const getText = jest.spyOn(phone.adapters.httpClient, 'getText');

    await doubleTapControl(/^Refresh content/);

    expect(getText).toHaveBeenCalledTimes(1);
  });

  test('on "Background photo" opens one picker', async () => {
    const phone = await launchApp({ url: '/clock-settings' });
    const pickPhoto = jest.spyOn(phone.adapters.photos, 'pickPhoto');

    await doubleTapControl(/^Background photo/);

    expect(pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('on Subscribe opens one subscription', async () => {
    const phone = await launchEvents();

    await doubleTapControl(/^Subscribe/);

    expect(listActivities(phone, 'openUrl')).toHaveLength(1);
  });
});
