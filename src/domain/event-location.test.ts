import { splitLocation } from './event-location';

test.each([
  ['Online', 'Online', ''],
  ['Main hall, 12 Example Road, Sampleton', 'Main hall', '12 Example Road, Sampleton'],
  ['Main hall\n12 Example Road', 'Main hall', '12 Example Road'],
  ['12, rue Principale, Sampleton', '12, rue Principale', 'Sampleton'],
  ['12, rue Principale', '12, rue Principale', ''],
])('splits %j into %j and %j', (location, venue, address) => {
  expect(splitLocation(location)).toEqual({ venue, address });
});
