import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `YYYY-MM-DD`, that never shifts with the time zone. Compares as a string. */
export type LocalDate = string;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local noon of `localDate`, the time of a date that was picked without one. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(`${localDate}T12:00`);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}
