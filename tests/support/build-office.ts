import { buildFeed } from './build-feed';

export function buildOffice(overrides = {}) {
  return {
    id: 'harbour',
    name: 'Harbour Centre',
    latitude: 44.6615,
    longitude: -63.6075,
    services: [],
    ...overrides,
  };
}

/** Has every field, and is 3 km from the simulated device's default position. */
const HARBOUR_OFFICE = buildOffice({
  address: '100 Example Street',
  city: 'Halifax',
  province: 'NS',
  postalCode: 'B3L 0Z0',
  phone: '902-555-0142',
  website: 'https://harbour.example/',
  hours: 'Weekdays, 8 to 4',
  services: ['Relocation', 'Social work'],
});

/** Has no phone, and only a town centre's coordinates. */
const VALLEY_OFFICE = buildOffice({
  id: 'valley',
  name: 'Valley Centre',
  latitude: 44.97413,
  longitude: -64.93169,
  isLocationApproximate: true,
});

export const FORT_OFFICE = buildOffice({
  id: 'fort',
  name: 'Fort Centre',
  latitude: 44.22976,
  longitude: -76.48098,
  postalCode: 'K7K 5G2',
  phone: '613-555-0100 ext. 5195',
});

export const OFFICE_FEED = buildFeed({ offices: [VALLEY_OFFICE, HARBOUR_OFFICE, FORT_OFFICE] });
