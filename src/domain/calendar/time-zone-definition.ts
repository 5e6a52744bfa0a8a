import { getEpochMs, parseDateTime, UTC_ZONE } from './date-time';
import type { TimeZone } from './date-time';
import { indexProperties, splitValueList } from './properties';
import { expandRule } from './recurrence-rule';

export interface TimeZoneOptions {
  /** Recurring transitions are expanded from 1970 to this instant. Exchange starts them in 1601. */
  horizonMs: number;
  /** True when the producer writes onsets in UTC without the `Z` suffix. */
  hasUtcOnsets: boolean;
}

interface Transition {
  /** The first wall time that takes `offsetToMs`. */
  wallMs: number;
  offsetFromMs: number;
  offsetToMs: number;
}

const OBSERVANCE_PATTERN = /^BEGIN:(STANDARD|DAYLIGHT)[^]*?^END:\1/gim;
const UTC_OFFSET_PATTERN = /^([+-]?)(\d\d):?(\d\d)(\d\d)?$/;

/**
 * Builds a zone from the `text` of a VTIMEZONE, and throws when it is malformed. `ICAL.Timezone`
 * is not used: it returns offset 0 before the first transition, omits the DTSTART of an
 * observance that has RDATE, and expands rules without an iteration limit.
 */
export function parseTimeZone(text: string, options: TimeZoneOptions): TimeZone {
  const transitions = (text.match(OBSERVANCE_PATTERN) ?? [])
    .flatMap((observanceText) => listTransitions(observanceText, options))
    .sort((first, second) => first.wallMs - second.wallMs);
  const initialOffsetMs = transitions[0]?.offsetFromMs;
  if (initialOffsetMs === undefined) throw new Error('VTIMEZONE has no transitions');

  return {
    toEpochMs(wallMs) {
      const transition = transitions.findLast((candidate) => candidate.wallMs <= wallMs);
      return wallMs - (transition?.offsetToMs ?? initialOffsetMs);
    },
  };
}

function listTransitions(observanceText: string, options: TimeZoneOptions): Transition[] {
  const { getAll, getValue } = indexProperties(observanceText);
  const offsetFromMs = parseUtcOffset(getValue('TZOFFSETFROM') ?? '');
  const offsetToMs = parseUtcOffset(getValue('TZOFFSETTO') ?? '');
  const previousZone: TimeZone = { toEpochMs: (wallMs) => wallMs - offsetFromMs };
  const zone = options.hasUtcOnsets ? UTC_ZONE : previousZone;

  const start = parseDateTime(getValue('DTSTART') ?? '');
  const wallRange = { startMs: 0, endMs: options.horizonMs };
  const ruleOnsets = getAll('RRULE')
    .flatMap((rule) => expandRule(rule.value, { ...start, zone }, wallRange))
    .map((wallMs) => ({ ...start, wallMs }));
  const listedOnsets = getAll('RDATE')
    .flatMap(splitValueList)
    .map((property) => parseDateTime(property.value));

  // RFC 5545, 3.3.5: a skipped or repeated wall time takes the offset before the transition.
  const largerOffsetMs = Math.max(offsetFromMs, offsetToMs);
  return [start, ...ruleOnsets, ...listedOnsets].map((onset) => ({
    wallMs: getEpochMs({ ...onset, zone: onset.zone ?? zone }) + largerOffsetMs,
    offsetFromMs,
    offsetToMs,
  }));
}

function parseUtcOffset(text: string): number {
  const match = UTC_OFFSET_PATTERN.exec(text);
  if (!match) throw new Error(`Invalid UTC offset "${text}"`);
  const [, sign, hours, minutes, seconds] = match;
  const offsetMs = (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds ?? 0)) * 1000;
  return sign === '-' ? -offsetMs : offsetMs;
}
