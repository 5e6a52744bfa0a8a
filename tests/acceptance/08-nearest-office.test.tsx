import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, sendEvent, tapControl, typeText } from '@tests/support/app-driver';
import { FORT_OFFICE, OFFICE_FEED } from '@tests/support/build-office';
import { listOfficeLabels, queryMap } from '@tests/support/office-driver';

const options = { feed: OFFICE_FEED, url: '/offices' };

test('the office nearest to the device is first in the list', async () => {
  await launchApp(options);

  await tapControl('Use my location');

  expect(listOfficeLabels()).toEqual([
    'Harbour Centre, Nearest, 3 km, Halifax, Nova Scotia',
    'Valley Centre, about 112 km',
    'Fort Centre, 1,024 km',
  ]);
});

test('the nearest office is highlighted on the map', async () => {
  await launchApp(options);

  await tapControl('Use my location');

  expect(queryMap().props).toMatchObject({
    selectedOfficeId: 'harbour',
    label: 'Map of offices, Harbour Centre highlighted',
  });
});

test('an earlier postal filter does not hide the nearest office', async () => {
  await launchApp({ ...options, device: { position: FORT_OFFICE } });
  await typeText('Postal code', 'B3L');

  await tapControl('Use my location');

  expect(listOfficeLabels()[0]).toBe('Fort Centre, Nearest, 1 km');
});

test('a second request highlights the nearest office in place of a selected one', async () => {
  await launchApp(options);
  await tapControl('Use my location');
  await sendEvent(queryMap(), 'selectOffice', 'fort');

  await tapControl('Use my location');

  expect(queryMap()).toHaveProp('selectedOfficeId', 'harbour');
});

test('no coordinate of the user reaches the database', async () => {
  const phone = await launchApp(options);
  const initialBytes = Buffer.from(phone.connection.exportBytes());

  await tapControl('Use my location');
  await tapControl('Directions to Harbour Centre');
  await tapControl(/^Harbour Centre, Nearest/);

  expect(initialBytes.equals(phone.connection.exportBytes())).toBe(true);
});

test('no coordinate of the user reaches a log, a request, the map or another app', async () => {
  const position = { latitude: 44.70123, longitude: -63.50456 };
  const phone = await launchApp({ ...options, device: { position } });

  await tapControl('Use my location');
  await tapControl('Directions to Harbour Centre');

  const outputs = [
    jest.mocked(console.warn).mock.calls,
    phone.adapters.httpClient.requestedUrls,
    queryMap().props,
    phone.device.getState().activities,
  ];
  expect(JSON.stringify(outputs)).not.toMatch(/44\.70|63\.50/);
});

test('the order by distance is gone after a restart', async () => {
  const phone = await launchApp(options);
  await tapControl('Use my location');

  await restartApp(phone, '/offices');

  expect(screen.queryByText('Nearest')).toBeNull();
});
