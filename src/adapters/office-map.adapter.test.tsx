import { LogManager, OfflineManager } from '@maplibre/maplibre-react-native';
import { act, screen } from '@testing-library/react-native';
import { launchAppOn, sendEvent, tapControl } from '@tests/support/app-driver';
import { FORT_OFFICE, OFFICE_FEED } from '@tests/support/build-office';
import { createTestPhone, listActivities } from '@tests/support/test-phone';

import { createOfficeMapAdapter } from './office-map.adapter';

// MapLibre throws on import without its native module.
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Marker: 'Marker',
  LogManager: { onLog: jest.fn() },
  OfflineManager: { resetDatabase: jest.fn() },
}));

async function launchMap() {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  const phone = await createTestPhone({ feed: OFFICE_FEED });
  phone.adapters.officeMap = createOfficeMapAdapter('pk.test');
  await launchAppOn(phone, '/offices');
  return phone;
}

test.each([undefined, ''])('has no view when the token is %p', (token) => {
  expect(createOfficeMapAdapter(token).MapView).toBeNull();
});

test('resets the tile database, also without a token', async () => {
  await createOfficeMapAdapter().clearCache();

  expect(jest.mocked(OfflineManager).resetDatabase.mock.calls).toHaveLength(1);
});

test('selects the office nearest to a tap that another marker received', async () => {
  await launchMap();
  const nativeEvent = { lngLat: [FORT_OFFICE.longitude, FORT_OFFICE.latitude] };

  await sendEvent(screen.UNSAFE_getByProps({ id: 'harbour' }), 'press', { nativeEvent });

  expect(screen.getByLabelText('Map of offices, Fort Centre highlighted')).toBeVisible();
});

test('removes the map when MapLibre logs a failed tile', async () => {
  await launchMap();
  const map = screen.getByLabelText('Map of offices');
  const [handleLog] = jest.mocked(LogManager).onLog.mock.lastCall;

  await act(async () => handleLog({ level: 'error', tag: 'Mbgl', message: 'Failed to load tile' }));

  expect(map).not.toBeOnTheScreen();
});

test('hands an attribution link to the system', async () => {
  const phone = await launchMap();

  await tapControl('© OpenStreetMap', 'link');

  expect(listActivities(phone, 'openUrl')).toEqual(['https://www.openstreetmap.org/copyright']);
});
