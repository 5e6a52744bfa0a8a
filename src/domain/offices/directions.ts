import type { Office } from '../content/item-schemas';

const URL_PREFIXES = {
  apple: { route: 'https://maps.apple.com/?daddr=', search: 'https://maps.apple.com/?q=' },
  google: {
    route: 'https://www.google.com/maps/dir/?api=1&destination=',
    search: 'https://www.google.com/maps/search/?api=1&query=',
  },
};

type MapsApp = keyof typeof URL_PREFIXES;

export function joinAddressParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns the street address, with the city and province added unless it already names the city. */
export function formatStreetAddress({ address, city, province }: Office): string | null {
  if (!address) return null;
  // The first part is the street, which may itself be named after the city.
  const [, ...localityParts] = address.split(/[,\n]/);
  const hasCity = localityParts.some((part) => part.includes(city ?? ''));
  return hasCity ? address : joinAddressParts(address, city, province);
}

/** The URL has no origin: the maps app supplies it, so the user's position is never sent. */
export function buildDirectionsUrl(office: Office, mapsApp: MapsApp): string {
  const { route, search } = URL_PREFIXES[mapsApp];
  const address = formatStreetAddress(office);
  if (address) return route + encodeURIComponent(address);
  if (office.isLocationApproximate)
    return search + encodeURIComponent(joinAddressParts(office.name, office.city, office.province));
  return `${route}${office.latitude},${office.longitude}`;
}
