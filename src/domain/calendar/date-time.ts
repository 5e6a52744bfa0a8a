export const DAY_MS = 86_400_000;

export interface TimeZone {
  /** Converts a wall time (local date and time fields, encoded as if UTC) to an instant. */
  toEpochMs: (wallMs: number) => number;
}

/** An iCalendar DATE or DATE-TIME. `zone` is null for a date and for a floating time. */
export interface DateTime {
  wallMs: number;
  isDate: boolean;
  zone: TimeZone | null;
}

export interface ZonedDateTime extends DateTime {
  zone: TimeZone;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const UTC_ZONE: TimeZone = { toEpochMs: (wallMs) => wallMs };

export const DEVICE_ZONE: TimeZone = {
  toEpochMs(wallMs) {
    const wall = new Date(wallMs);
    return new Date(
      wall.getUTCFullYear(),
      wall.getUTCMonth(),
      wall.getUTCDate(),
      wall.getUTCHours(),
      wall.getUTCMinutes(),
      wall.getUTCSeconds(),
    ).getTime();
  },
};

const DATE_TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-4])([0-5]\d)([0-5]\d|60)?(Z)?)?$/i;

/** Parses `20270214`, `20270214T100000` or `20270214T150000Z`. Throws on any other `text`. */
export function parseDateTime(text: string): DateTime {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) throw new Error(`Invalid DATE or DATE-TIME value "${text}"`);

  const [, year, month, day, hours, minutes, seconds, utcSuffix] = match;
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  if (date.getUTCMonth() !== Number(month) - 1) throw new Error(`Nonexistent date "${text}"`);

  return {
    wallMs: date.setUTCHours(Number(hours ?? 0), Number(minutes ?? 0), Number(seconds ?? 0)),
    isDate: hours === undefined,
    zone: utcSuffix ? UTC_ZONE : null,
  };
}

export function getEpochMs(dateTime: ZonedDateTime): number {
  return dateTime.zone.toEpochMs(dateTime.wallMs);
}

export function floorToDay(wallMs: number): number {
  return Math.floor(wallMs / DAY_MS) * DAY_MS;
}

/**
 * Expresses `dateTime` in the value type and zone of `seriesStart`. Producers mix the forms in
 * EXDATE, RDATE and RECURRENCE-ID: Exchange identifies an all-day occurrence by a zoned midnight.
 */
export function alignToSeries(dateTime: DateTime, seriesStart: ZonedDateTime): ZonedDateTime {
  const { isDate, zone } = seriesStart;
  if (isDate) return { isDate, zone, wallMs: floorToDay(dateTime.wallMs) };
  if (dateTime.isDate) {
    const timeOfDayMs = seriesStart.wallMs - floorToDay(seriesStart.wallMs);
    return { isDate, zone, wallMs: dateTime.wallMs + timeOfDayMs };
  }
  if (!dateTime.zone || dateTime.zone === zone) return { isDate, zone, wallMs: dateTime.wallMs };
  return { isDate, zone, wallMs: convertToWallMs(dateTime.zone.toEpochMs(dateTime.wallMs), zone) };
}

function convertToWallMs(epochMs: number, zone: TimeZone): number {
  const getOffsetMs = (wallMs: number): number => wallMs - zone.toEpochMs(wallMs);
  // Near a transition, the offset is that of either the next day or the previous day.
  const wallMs = epochMs + getOffsetMs(epochMs + DAY_MS);
  return zone.toEpochMs(wallMs) === epochMs ? wallMs : epochMs + getOffsetMs(epochMs - DAY_MS);
}
