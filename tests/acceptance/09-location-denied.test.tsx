import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  tapControl,
  typeText,
} from '@tests/support/app-driver';
import { OFFICE_FEED } from '@tests/support/build-office';
import { listOfficeLabels } from '@tests/support/office-driver';
import { listActivities } from '@tests/support/test-phone';
import { TextInput } from 'react-native';

const DENIED_MESSAGE = 'Location off – enter a postal code instead';
const POSITION_TIMEOUT_MS = 10_000;

function spyOnFocus() {
  return jest.spyOn(TextInput.prototype, 'focus').mockClear();
}

async function requestPosition(locationResult) {
  const phone = await launchApp({ feed: OFFICE_FEED, url: '/offices', device: { locationResult } });
  await tapControl('Use my location');
  return phone;
}

test.each([
  ['denied', DENIED_MESSAGE],
  ['blocked', DENIED_MESSAGE],
  ['servicesOff', 'Your phone’s location is off – turn it on or enter a postal code'],
])('the result %s shows and announces its message', async (locationResult, expectedMessage) => {
  const phone = await requestPosition(locationResult);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(listActivities(phone, 'announceMessage')).toEqual([expectedMessage]);
});

test('a denial focuses the postal code field', async () => {
  const focusSpy = spyOnFocus();

  await requestPosition('denied');

  expect(focusSpy).toHaveBeenCalledTimes(1);
});

test('after a denial, the first three characters of a postal code list that office', async () => {
  await requestPosition('denied');

  await typeText('Postal code', 'k7k');

  expect(listOfficeLabels()).toEqual(['Fort Centre']);
});

test('a permanent denial offers the system settings', async () => {
  const phone = await requestPosition('blocked');

  await tapControl('Settings');

  expect(listActivities(phone, 'openSettings')).toHaveLength(1);
});

test('the message disappears once permission is granted', async () => {
  const phone = await requestPosition('denied');
  await changeDevice(phone, { locationResult: 'granted' });

  await tapControl('Use my location');

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

test('a timeout suggests the postal code', async () => {
  await requestPosition('timeout');

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(screen.getByText(/^Couldn’t find your location/)).toBeVisible();
});

test('a timeout does not focus the field while another screen covers it', async () => {
  const focusSpy = spyOnFocus();
  await requestPosition('timeout');
  await tapControl('Fort Centre');

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(focusSpy).not.toHaveBeenCalled();
});

test('a second tap during a request starts no other request', async () => {
  const phone = await requestPosition('timeout');
  const requestSpy = jest.spyOn(phone.adapters.location, 'requestPermission');

  await tapControl('Use my location');

  expect(requestSpy).not.toHaveBeenCalled();
});
