import { computeMapBounds } from './map-bounds';

const offices = [0, 1, 2, 3, 4, 20].map((offset) => ({
  latitude: 44 + offset,
  longitude: -63 - offset,
}));

test('frames every office when none is selected', () => {
  expect(computeMapBounds(offices)).toEqual([-83, 44, -63, 64]);
});

test('frames the selected office with its four nearest neighbours', () => {
  expect(computeMapBounds(offices, offices[0])).toEqual([-67, 44, -63, 48]);
});

test('gives a single office a margin', () => {
  const expectedBounds = [-63.15, 43.85, -62.85, 44.15].map((value) => expect.closeTo(value));

  expect(computeMapBounds([offices[0]])).toEqual(expectedBounds);
});

test('does not extend beyond a pole', () => {
  expect(computeMapBounds([{ latitude: 90, longitude: 0 }])[3]).toBe(90);
});
