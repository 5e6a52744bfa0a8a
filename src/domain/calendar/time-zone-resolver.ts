import windowsTimeZones from '@assets/windows-time-zones.json';
import { tzlib_get_ical_block, tzlib_get_timezones } from 'timezones-ical-library';

import { DEVICE_ZONE, UTC_ZONE } from './date-time';
import type { TimeZone } from './date-time';
import { indexProperties } from './properties';
import { parseTimeZone } from './time-zone-definition';

const IANA_NAMES_BY_WINDOWS_NAME = new Map(Object.entries(windowsTimeZones));

/** Returns the zone for `tzid`, or the zone of floating times when `tzid` is omitted. */
export type ResolveTimeZone = (tzid?: string) => TimeZone;

/** Resolves a TZID to the feed's VTIMEZONE, else to the bundled zone data, else to the device zone. */
export function createTimeZoneResolver(
  calendarText: string,
  timeZoneTexts: readonly string[],
  horizonMs: number,
): ResolveTimeZone {
  const calendar = indexProperties(calendarText);
  const floatingTzid = calendar.getValue('X-WR-TIMEZONE') ?? '';
  // "ECPv" identifies The Events Calendar, a WordPress plugin.
  const hasUtcOnsets = calendar.getValue('PRODID')?.includes('ECPv') ?? false;
  const definitionsByTzid = new Map(
    timeZoneTexts
      .flatMap(splitDefinitions)
      .map((text) => [indexProperties(text).getValue('TZID'), text]),
  );
  const zonesByTzid = new Map([
    ['', DEVICE_ZONE],
    ['tzone://Microsoft/Utc', UTC_ZONE],
  ]);

  function loadTimeZone(tzid: string): TimeZone {
    const definition = definitionsByTzid.get(tzid);
    if (!definition) return loadBundledTimeZone(tzid, horizonMs) ?? DEVICE_ZONE;
    try {
      return parseTimeZone(definition, { horizonMs, hasUtcOnsets });
    } catch {
      // An empty or malformed VTIMEZONE is equivalent to a missing one.
      return loadBundledTimeZone(tzid, horizonMs) ?? DEVICE_ZONE;
    }
  }

  return (tzid = floatingTzid) => {
    const zone = zonesByTzid.get(tzid) ?? loadTimeZone(tzid.trim());
    zonesByTzid.set(tzid, zone);
    return zone;
  };
}

/** The Events Calendar writes all zones in one VTIMEZONE, each TZID followed by its observances. */
function splitDefinitions(timeZoneText: string): string[] {
  const definitions = timeZoneText.split(/^(?=TZID[;:])/im).slice(1);
  return definitions.length > 1 ? definitions : [timeZoneText];
}

function loadBundledTimeZone(tzid: string, horizonMs: number): TimeZone | null {
  const name = findBundledName(tzid) ?? IANA_NAMES_BY_WINDOWS_NAME.get(getWindowsName(tzid));
  if (!name) return null;
  const [definition] = tzlib_get_ical_block(name);
  return definition ? parseTimeZone(definition, { horizonMs, hasUtcOnsets: false }) : null;
}

/** Searches the list of names because tzlib_get_ical_block logs an error for an unknown one. */
function findBundledName(tzid: string): string | undefined {
  // A globally unique TZID has a vendor prefix: "/mozilla.org/20050126_1/America/Toronto".
  const lowercaseName = tzid
    .toLowerCase()
    .replace(/^.*\/(?=(africa|america|asia|atlantic|australia|europe|indian|pacific)\/)/, '');
  return [tzlib_get_timezones()].flat().find((name) => name.toLowerCase() === lowercaseName);
}

/** Maps Outlook's display names for Canadian zones to Windows names. */
function getWindowsName(tzid: string): string {
  if (tzid.endsWith('Saskatchewan')) return 'Canada Central Standard Time';
  if (tzid.endsWith('Newfoundland')) return 'Newfoundland Standard Time';
  const region = /(\w+) Time \(.*Canada\)/.exec(tzid)?.[1];
  return region ? `${region} Standard Time` : tzid;
}
