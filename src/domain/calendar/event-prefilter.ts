import { DAY_MS } from './date-time';

const UID_PATTERN = /^UID[^:\r\n]*:(.*)/im;
const START_DATE_PATTERN = /^DTSTART.*:(\d{8})/im;
const END_DATE_PATTERN = /^DTEND.*:(\d{8})/im;
const COMPUTED_END_PATTERN = /^(RRULE|RDATE|RECURRENCE-ID|DURATION)/im;

/** Returns a key that the unparsed VEVENTs of one series share. */
export function getSeriesKey(eventText: string): string {
  return UID_PATTERN.exec(eventText)?.[1]?.trim() || eventText;
}

/**
 * Returns a predicate that is true when an unparsed VEVENT is a single event that ended before
 * `nowMs` in every zone. Such events are most of a long-lived calendar.
 */
export function createFinishedEventPredicate(nowMs: number): (eventText: string) => boolean {
  const cutoffDate = new Date(nowMs - 2 * DAY_MS).toISOString().slice(0, 10).replaceAll('-', '');
  return (eventText) => {
    const startDate = START_DATE_PATTERN.exec(eventText)?.[1];
    if (!startDate || startDate >= cutoffDate) return false;
    const endDate = END_DATE_PATTERN.exec(eventText)?.[1] ?? startDate;
    return endDate < cutoffDate && !COMPUTED_END_PATTERN.test(eventText);
  };
}
