import type { CalendarEvent } from './calendar-event';
import { DAY_MS, getEpochMs } from './date-time';
import type { TimeRange, ZonedDateTime } from './date-time';
import type { Duration, EventDefinition } from './event-definition';

export interface Occurrence {
  definition: EventDefinition;
  start: ZonedDateTime;
  duration: Duration;
  /** The start before any override, which identifies the occurrence. Null for a single event. */
  originalWallMs: number | null;
}

/** Returns the instants at which `occurrence` starts and ends. A date is in the device zone. */
export function getTimeRange(occurrence: Occurrence): TimeRange {
  const { start, duration } = occurrence;
  const startMs = getEpochMs(start);
  if (start.isDate) return { startMs, endMs: start.zone.toEpochMs(getEndDateWallMs(occurrence)) };
  if (duration.dayCount === 0) return { startMs, endMs: startMs + duration.elapsedMs };
  const lastDayMs = start.zone.toEpochMs(start.wallMs + duration.dayCount * DAY_MS);
  return { startMs, endMs: lastDayMs + duration.elapsedMs };
}

export function createCalendarEvent(occurrence: Occurrence, timeRange: TimeRange): CalendarEvent {
  const { definition, start, originalWallMs } = occurrence;
  const { uid, title, location, description } = definition;
  const allDay = start.isDate;
  const startsAt = allDay ? formatDate(start.wallMs) : formatInstant(timeRange.startMs);
  const endsAt = allDay ? formatDate(getEndDateWallMs(occurrence)) : formatInstant(timeRange.endMs);
  const id = uid
    ? `${uid}_${originalWallMs ?? 'single'}`
    : [title, location, startsAt, endsAt].join('_');
  return { id, uid, title, allDay, startsAt, endsAt, location, description };
}

/** An all-day event lasts at least one day, also when DTEND is absent or equals DTSTART. */
function getEndDateWallMs({ start, duration }: Occurrence): number {
  const dayCount = duration.dayCount + Math.ceil(duration.elapsedMs / DAY_MS);
  return start.wallMs + Math.max(1, dayCount) * DAY_MS;
}

function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function formatDate(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
