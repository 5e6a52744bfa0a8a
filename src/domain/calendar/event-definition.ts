import ICAL from 'ical.js';

import { DAY_MS, DEVICE_ZONE, floorToDay, getEpochMs, parseDateTime } from './date-time';
import type { DateTime, ZonedDateTime } from './date-time';
import { indexProperties, splitValueList } from './properties';
import type { Property } from './properties';
import type { ResolveTimeZone } from './time-zone-resolver';

/** RFC 5545, 3.3.6: days are calendar days, and the remainder is elapsed time. */
export interface Duration {
  dayCount: number;
  elapsedMs: number;
}

/** One VEVENT: a single event, the master of a series, or an override of an occurrence. */
export interface EventDefinition {
  uid: string;
  title: string;
  location: string | null;
  description: string | null;
  isCancelled: boolean;
  sequence: number;
  timestamp: string;
  start: ZonedDateTime;
  duration: Duration;
  rules: string[];
  addedDates: { start: DateTime; duration: Duration }[];
  excludedDates: DateTime[];
  recurrenceId: DateTime | null;
  appliesToFuture: boolean;
}

/** Parses the `text` of a VEVENT, and throws when it is malformed. */
export function parseEventDefinition(text: string, resolveZone: ResolveTimeZone): EventDefinition {
  const { getAll, getValue } = indexProperties(text);
  const [recurrenceId] = getAll('RECURRENCE-ID');
  // The cancellation of one occurrence can omit DTSTART.
  const startProperty = getAll('DTSTART')[0] ?? recurrenceId;
  if (!startProperty) throw new Error('VEVENT has no DTSTART');

  const { wallMs, isDate, zone } = readDateTime(startProperty, resolveZone);
  const start = { wallMs, isDate, zone: isDate ? DEVICE_ZONE : (zone ?? resolveZone()) };
  const duration = readDuration(start, getAll('DTEND')[0] ?? getAll('DURATION')[0], resolveZone);

  function readAddedDate(property: Property): EventDefinition['addedDates'][number] {
    const [startText = '', endText] = property.value.split('/');
    const addedStart = readDateTime({ ...property, value: startText }, resolveZone);
    if (!endText) return { start: addedStart, duration };
    const periodStart = { ...addedStart, zone: addedStart.zone ?? start.zone };
    const periodEnd = { ...property, value: endText };
    return { start: periodStart, duration: readDuration(periodStart, periodEnd, resolveZone) };
  }

  return {
    uid: getValue('UID') ?? '',
    title: getValue('SUMMARY') ?? '',
    location: getValue('LOCATION'),
    description: getValue('DESCRIPTION') ?? getValue('X-ALT-DESC'),
    isCancelled: getValue('STATUS')?.toUpperCase() === 'CANCELLED',
    sequence: Number(getValue('SEQUENCE')) || 0,
    timestamp: getValue('DTSTAMP') ?? '',
    start,
    duration,
    rules: getAll('RRULE').map((property) => property.value),
    addedDates: getAll('RDATE').flatMap(splitValueList).map(readAddedDate),
    excludedDates: getAll('EXDATE')
      .flatMap(splitValueList)
      .map((property) => readDateTime(property, resolveZone)),
    recurrenceId: recurrenceId ? readDateTime(recurrenceId, resolveZone) : null,
    appliesToFuture: recurrenceId?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
  };
}

function readDateTime(property: Property, resolveZone: ResolveTimeZone): DateTime {
  const { wallMs, isDate, zone } = parseDateTime(property.value);
  if (isDate || (property.valueType === 'date' && wallMs === floorToDay(wallMs))) {
    return { wallMs, isDate: true, zone: null };
  }
  const { tzid } = property.parameters;
  return { wallMs, isDate, zone: zone ?? (tzid ? resolveZone(tzid) : null) };
}

/** `endProperty` holds an end time or a duration. */
function readDuration(
  start: ZonedDateTime,
  endProperty: Property | undefined,
  resolveZone: ResolveTimeZone,
): Duration {
  if (!endProperty) return { dayCount: 0, elapsedMs: 0 };
  if (ICAL.Duration.isValueString(endProperty.value)) {
    const duration = ICAL.Duration.fromString(endProperty.value);
    const dayCount = duration.isNegative ? 0 : duration.weeks * 7 + duration.days;
    return { dayCount, elapsedMs: Math.max(0, duration.toSeconds() * 1000 - dayCount * DAY_MS) };
  }

  const end = readDateTime(endProperty, resolveZone);
  if (start.isDate) {
    return { dayCount: Math.max(0, Math.ceil((end.wallMs - start.wallMs) / DAY_MS)), elapsedMs: 0 };
  }
  const endMs = (end.zone ?? start.zone).toEpochMs(end.wallMs);
  return { dayCount: 0, elapsedMs: Math.max(0, endMs - getEpochMs(start)) };
}
