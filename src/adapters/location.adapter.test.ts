import { createLocationAdapter } from './location.adapter';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const expoLocation = jest.requireMock('expo-location');

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createLocationAdapter().requestPermission()).toBe(expectedPermission);
});

test('reads a position without the Google settings dialog', async () => {
  expoLocation.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  await createLocationAdapter().getCurrentPosition();

  expect(expoLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
