import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { type LocalDate, toLocalDate } from './local-date';

/** A time on the local wall clock, `HH:mm`. */
export type ReminderTime = string;

/** How far ahead a daily reminder with an end is scheduled. Each resume extends it. */
export const MAX_DAILY_OCCURRENCES = 30;

export function toReminderTime(date: Date): ReminderTime {
  return lightFormat(date, 'HH:mm');
}

export function getOccurrence(time: ReminderTime, localDate: LocalDate): Date {
  return parseISO(`${localDate}T${time}`);
}

function getOccurrenceAfterDays(time: ReminderTime, date: Date, dayCount: number): Date {
  return getOccurrence(time, toLocalDate(addDays(date, dayCount)));
}

/** Returns the first occurrence of `time` at or after `startsAt`. */
export function getFirstOccurrence(time: ReminderTime, startsAt: Date): Date {
  const sameDayOccurrence = getOccurrence(time, toLocalDate(startsAt));
  return sameDayOccurrence >= startsAt
    ? sameDayOccurrence
    : getOccurrenceAfterDays(time, startsAt, 1);
}

/** Returns the occurrences of `time` between `now` and `endsAt`, both exclusive. */
export function listDailyOccurrences(time: ReminderTime, now: Date, endsAt: Date): Date[] {
  return Array.from({ length: MAX_DAILY_OCCURRENCES }, (_, dayCount) =>
    getOccurrenceAfterDays(time, now, dayCount),
  ).filter((occurrence) => occurrence > now && occurrence < endsAt);
}
