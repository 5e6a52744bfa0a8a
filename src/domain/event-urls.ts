/** Returns the address to fetch or copy: a `webcal:` calendar is served over HTTPS. */
export function toDownloadUrl(calendarFeedUrl: string): string {
  return calendarFeedUrl.replace(/^webcal:/i, 'https:');
}

export function toSubscriptionUrl(calendarFeedUrl: string): string {
  return calendarFeedUrl.replace(/^https?:/i, 'webcal:');
}

/**
 * Escapes each special code unit of `eventId` as `~` and four hex digits. Percent-encoding fails:
 * expo-router decodes a parameter twice, and encodes each half of a surrogate pair separately.
 */
export function buildEventPath(eventId: string): `/events/${string}` {
  const segment = eventId.replace(
    /[^\w-]/g,
    (codeUnit) => `~${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `/events/${segment}`;
}

/** Returns the event id in the last `segment` of a path from `buildEventPath`. */
export function decodeEventId(segment: string): string {
  return segment.replace(/~([\da-f]{4})/g, (_escape, hexDigits: string) =>
    String.fromCharCode(Number.parseInt(hexDigits, 16)),
  );
}
