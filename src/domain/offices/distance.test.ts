import fc from 'fast-check';

import { computeDistanceKm } from './distance';

const HALF_CIRCUMFERENCE_KM = 20_015.09;

const coordinatesArbitrary = fc.record({
  latitude: fc.double({ min: -90, max: 90, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  ['a point and itself', [44, -63], [44, -63], 0],
  ['one degree of latitude', [44, -63], [45, -63], 111.19],
  ['one degree of longitude at 60 degrees north', [60, -100], [60, -101], 55.6],
  ['one degree across the antimeridian', [0, 179.5], [0, -179.5], 111.19],
  ['a route over the pole', [80, 0], [80, 180], 2223.9],
])('measures %s', (_name, origin, destination, expectedKm) => {
  const distanceKm = computeDistanceKm(
    { latitude: origin[0], longitude: origin[1] },
    { latitude: destination[0], longitude: destination[1] },
  );

  expect(distanceKm).toBeCloseTo(expectedKm, 1);
});

test('measures half the circumference between any point and its antipode', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (point) => {
      const antipode = { latitude: -point.latitude, longitude: point.longitude + 180 };
      expect(computeDistanceKm(point, antipode)).toBeCloseTo(HALF_CIRCUMFERENCE_KM, 1);
    }),
    { seed: 1 },
  );
});
