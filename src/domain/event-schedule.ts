import { parseISO } from 'date-fns/parseISO';

import type { CalendarEvent } from './calendar/calendar-event';
import { type LocalDate, toLocalDate } from './local-date';

export type EventSchedule = Pick<CalendarEvent, 'allDay' | 'startsAt' | 'endsAt'>;

/** In the device zone. `end` is exclusive and `lastDate` is inclusive. */
type EventInterval = { start: Date; end: Date; firstDate: LocalDate; lastDate: LocalDate };

// The Date constructor reads `YYYY-MM-DD` as UTC, and parseISO as local midnight.
function parseBoundary(value: string, allDay: boolean): Date {
  return allDay ? parseISO(value) : new Date(value);
}

export function getEventEndMs({ endsAt, allDay }: EventSchedule): number {
  return parseBoundary(endsAt, allDay).getTime();
}

export function getEventInterval({ startsAt, endsAt, allDay }: EventSchedule): EventInterval {
  const start = parseBoundary(startsAt, allDay);
  const end = parseBoundary(endsAt, allDay);
  // An event that ends at midnight does not occupy the next day.
  const lastInstant = new Date(Math.max(start.getTime(), end.getTime() - 1));
  return { start, end, firstDate: toLocalDate(start), lastDate: toLocalDate(lastInstant) };
}

/** Returns the first day of the event, or `today` when the event began earlier. */
export function getListDate({ startsAt, allDay }: EventSchedule, today: Date): Date {
  const start = parseBoundary(startsAt, allDay);
  return start.getTime() < today.getTime() ? today : start;
}

/** Returns the smallest of `endTimesMs` after `nowMs`, or Infinity when there is none. */
export function findNextEndMs(endTimesMs: readonly number[], nowMs: number): number {
  return endTimesMs.reduce(
    (nextEndMs, endMs) => (endMs > nowMs && endMs < nextEndMs ? endMs : nextEndMs),
    Infinity,
  );
}
