import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  restartApp,
  tapControl,
  typeText,
} from '@tests/support/app-driver';
import type { TestPhone } from '@tests/support/test-phone';
import { type Href, router } from 'expo-router';

async function openRoute(href: Href) {
  await act(async () => router.navigate(href));
  await advanceTime(0);
}

async function confirmErasure() {
  await tapControl('Erase all my data');
  await tapControl('Erase everything');
}

async function launchAndErase() {
  const phone = await launchApp({ url: '/settings', recordScale: 1 });
  await confirmErasure();
  return phone;
}

async function listPopulatedTables({ database }: TestPhone) {
  const tables = await database.getRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return database.getRows(
    tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name}`).join(' UNION '),
  );
}

function findMarkersInBytes({ connection }: TestPhone) {
  const contents = Buffer.from(connection.exportBytes()).toString('latin1');
  return [...new Set(contents.match(/(?<=marker-)[a-z]+(?=-end)/g))].sort();
}

async function typeMarkersIntoEveryField() {
  await openRoute('/clock-settings');
  await typeText('Title', 'marker-title-end');
  await tapControl('Save');

  await openRoute('/checklists/blank');
  await typeText('Name', 'marker-checklist-end');
  await tapControl('Create checklist');
  await typeText('Add an item', 'marker-item-end');
  await tapControl('Add');
  await tapControl('Edit marker-item-end');
  // A note of this many bytes occupies an overflow page.
  await typeText('Note', `${'家'.repeat(1900)} marker-note-end`);
  await tapControl('Save');

  await openRoute('/parcels/new');
  await typeText('Contents', 'marker-contents-end');
  await typeText('Tracking number (optional)', 'marker-tracking-end');
  await tapControl('Save');

  await openRoute('/contact');
  await typeText('Message', 'marker-message-end');
  await typeText('Reply address (optional)', 'marker-address-end@home.example');

  await openRoute('/offices');
  await typeText('Postal code', 'marker-postal-end');

  await openRoute('/search');
  await typeText('Search Porchlight', 'marker-search-end');
}

test('erasing returns to onboarding, with no way back', async () => {
  await launchAndErase();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});

test('erasing leaves no record in any table', async () => {
  const phone = await launchAndErase();

  expect(await listPopulatedTables(phone)).toEqual([]);
});

test('a deep link after the erasure opens onboarding', async () => {
  await restartApp(await launchAndErase(), '/checklists');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('Home has no deployment after the erasure', async () => {
  await launchAndErase();

  await tapControl('Skip');

  expect(screen.getByText('Set your dates')).toBeVisible();
});

test('text typed into every field is absent from the bytes of the database', async () => {
  const phone = await launchApp();
  await typeMarkersIntoEveryField();
  const markersBeforeErasure = findMarkersInBytes(phone);

  await openRoute('/settings');
  await confirmErasure();

  expect(markersBeforeErasure).toEqual([
    'address',
    'checklist',
    'contents',
    'item',
    'message',
    'note',
    'title',
    'tracking',
  ]);
  expect(findMarkersInBytes(phone)).toEqual([]);
});

test('the erasure is reported in the language of the phone', async () => {
  await launchApp({
    url: '/settings',
    preferences: { language: 'en' },
    device: { languageCodes: ['fr'] },
  });

  await confirmErasure();

  expect(screen.getByText('Vos données ont été effacées')).toBeVisible();
});

test('the confirmation says that calendar entries remain', async () => {
  await launchApp({ url: '/settings' });

  await tapControl('Erase all my data');

  expect(screen.getByText('Events added to your calendar will stay there.')).toBeVisible();
});

test('cancelling the confirmation erases nothing', async () => {
  const phone = await launchApp({ url: '/settings', recordScale: 1 });
  const expectedTables = await listPopulatedTables(phone);

  await tapControl('Erase all my data');
  await tapControl('Cancel');

  expect(await listPopulatedTables(phone)).toEqual(expectedTables);
});

test('a failed erasure is reported', async () => {
  const phone = await launchApp({ url: '/settings' });
  await changeDevice(phone, { isStorageFull: true });

  await confirmErasure();

  expect(screen.getByText('Couldn’t erase everything – try again')).toBeVisible();
});

test('a failed erasure can be run again', async () => {
  const phone = await launchApp({ url: '/settings', recordScale: 1 });
  await changeDevice(phone, { isStorageFull: true });
  await confirmErasure();
  await changeDevice(phone, { isStorageFull: false });

  await confirmErasure();

  expect(await listPopulatedTables(phone)).toEqual([]);
});
