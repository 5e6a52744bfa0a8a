import { screen } from '@testing-library/react-native';
import { changeDevice, launchApp, tapControl, typeText } from '@tests/support/app-driver';
import { buildFeed, buildTip } from '@tests/support/build-feed';

const feed = buildFeed({
  tips: [buildTip({ title: 'Quiet calls' })],
  offices: ['A', 'B', 'C', 'D', 'E', 'F'].map((id) => ({
    id,
    name: `Harbour ${id}`,
    latitude: 45,
    longitude: -63,
  })),
  parcelSections: [{ id: 'customs', heading: 'Customs', body: 'Declare it.', order: 1 }],
});

async function searchOffline(query, url = '/') {
  await changeDevice(await launchApp({ feed, url }), { connectionType: 'offline' });
  await tapControl('Search');
  await typeText('Search Porchlight', query);
}

test.each([
  ['calls quiet', 'Quiet calls'],
  ['harbour b', 'Harbour B'],
  ['declare', 'Customs'],
])('"%s" finds and opens "%s"', async (query, title) => {
  await searchOffline(query);

  await tapControl(new RegExp(`^${title}`));

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('the Tips header also opens the search', async () => {
  await searchOffline('harbour', '/tips');

  expect(screen.getByRole('heading', { name: 'Offices' })).toBeVisible();
});

test('a long group expands on request', async () => {
  await searchOffline('harbour');

  await tapControl('Show all 6');

  expect(screen.getByText('Harbour F')).toBeVisible();
});

test('a query without a match offers to contact the centre', async () => {
  await searchOffline('<b>"zzz"</b> 🛰️');

  expect(screen.getByRole('button', { name: 'Ask your centre' })).toBeVisible();
});
