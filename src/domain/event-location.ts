// A French address has a comma after its civic number: "12, rue Principale".
const VENUE_PATTERN = /^((?:\d+\w?, )?.+?)(?:, |\n|$)/;

/** Separates the venue from the address that calendars append after a comma or a line break. */
export function splitLocation(location: string): { venue: string; address: string } {
  const [prefix = location, venue = location] = VENUE_PATTERN.exec(location) ?? [];
  return { venue, address: location.slice(prefix.length) };
}
