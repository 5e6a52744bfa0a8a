import { buildOffice } from '@tests/support/build-office';

import { buildDirectionsUrl, formatStreetAddress } from './directions';

const locality = { city: 'Kingston', province: 'ON' };

test.each([
  ['apple', 'https://maps.apple.com/?daddr=44.6615,-63.6075'],
  ['google', 'https://www.google.com/maps/dir/?api=1&destination=44.6615,-63.6075'],
] as const)('routes to exact coordinates in the %s app', (mapsApp, expectedUrl) => {
  expect(buildDirectionsUrl(buildOffice(), mapsApp)).toBe(expectedUrl);
});

test.each([
  ['apple', 'https://maps.apple.com/?q=Fort%2C%20Kingston%2C%20ON'],
  ['google', 'https://www.google.com/maps/search/?api=1&query=Fort%2C%20Kingston%2C%20ON'],
] as const)('searches by name for a town centre in the %s app', (mapsApp, expectedUrl) => {
  const office = buildOffice({ name: 'Fort', isLocationApproximate: true, ...locality });

  expect(buildDirectionsUrl(office, mapsApp)).toBe(expectedUrl);
});

test('routes to the address even when the coordinates are a town centre', () => {
  const office = buildOffice({ address: '1 Main St', isLocationApproximate: true, ...locality });

  expect(buildDirectionsUrl(office, 'apple')).toBe(
    'https://maps.apple.com/?daddr=1%20Main%20St%2C%20Kingston%2C%20ON',
  );
});

test('keeps punctuation, markup and emoji inside the destination parameter', () => {
  const address = `#4 "A&B" <b>Lundy's</b> 🏠 ?saddr=1`;
  const url = new URL(buildDirectionsUrl(buildOffice({ address }), 'apple'));

  expect([...url.searchParams]).toEqual([['daddr', address]]);
});

test.each([
  ['1 Main St, Kingston, ON', '1 Main St, Kingston, ON'],
  ['1 Kingston Road', '1 Kingston Road, Kingston, ON'],
  ['Unit 2, 1 Main St', 'Unit 2, 1 Main St, Kingston, ON'],
])('formats the address "%s" as "%s"', (address, expectedText) => {
  expect(formatStreetAddress(buildOffice({ address, ...locality }))).toBe(expectedText);
});
