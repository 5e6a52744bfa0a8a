import { createFakeLocation } from '@dev/fakes/location.fake';
import { createSimulatedDevice } from '@dev/fakes/simulated-device';

import { readPosition } from './position.service';

const position = { latitude: 45, longitude: -75 };

function createLocation(locationResult, overrides = {}) {
  return {
    ...createFakeLocation(createSimulatedDevice({ locationResult, position })),
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('returns the current position', async () => {
  expect(await readPosition(createLocation('granted'))).toEqual({ status: 'success', position });
});

test('clears the timeout once a position has arrived', async () => {
  await readPosition(createLocation('granted'));

  expect(jest.getTimerCount()).toBe(0);
});

test('returns a recent position without waiting for a current one', async () => {
  const location = createLocation('timeout', { getLastKnownPosition: async () => position });

  expect(await readPosition(location)).toEqual({ status: 'success', position });
});

test.each(['denied', 'blocked', 'servicesOff'])('reports %s', async (status) => {
  expect(await readPosition(createLocation(status))).toEqual({ status });
});

test('requests no permission while location services are off', async () => {
  const requestPermission = jest.fn();

  await readPosition(createLocation('servicesOff', { requestPermission }));

  expect(requestPermission).not.toHaveBeenCalled();
});

test('reports unavailable after a timeout of 10 s', async () => {
  const pendingResult = readPosition(createLocation('timeout'));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await pendingResult).toEqual({ status: 'unavailable' });
});

test.each([
  'hasServicesEnabled',
  'requestPermission',
  'getLastKnownPosition',
  'getCurrentPosition',
])('reports unavailable when %s rejects', async (methodName) => {
  const location = createLocation('granted', {
    [methodName]: () => Promise.reject(new Error('Simulated failure')),
  });

  expect(await readPosition(location)).toEqual({ status: 'unavailable' });
});
