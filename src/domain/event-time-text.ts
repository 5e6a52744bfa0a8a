import { isSameDay } from 'date-fns/isSameDay';

import type { Formatters } from '@/lib/formatters';

import { type EventSchedule, getEventInterval } from './event-schedule';
import { countDaysBetween, type LocalDate, parseLocalDate } from './local-date';

export type EventTextContext = {
  formatDate: Formatters['formatDate'];
  today: LocalDate;
  labels: { allDay: string; today: string; tomorrow: string };
};

const DAY_PERIOD_PATTERN = /\s[ap]\.?m\.?$/i;

/** Writes a shared "a.m." or "p.m." once. Hermes has no `formatRange`. */
function formatTimeRange(start: Date, end: Date, formatDate: Formatters['formatDate']): string {
  const endTime = formatDate(end, 'time');
  // For an end at midnight, "9:00 – 12:00 a.m." would suggest three hours instead of fifteen.
  const endPeriod = isSameDay(start, end) ? DAY_PERIOD_PATTERN.exec(endTime)?.[0] : undefined;
  return `${formatDate(start, 'time').replace(endPeriod ?? '', '')} – ${endTime}`;
}

/** "10:00 – 11:30 a.m." or "All day". An event of several days also names its first and last. */
export function formatEventTime(
  schedule: EventSchedule,
  { formatDate, labels }: EventTextContext,
): string {
  const { start, end, firstDate, lastDate } = getEventInterval(schedule);
  if (firstDate !== lastDate) {
    const boundaries = schedule.allDay
      ? [firstDate, lastDate].map((date) => formatDate(parseLocalDate(date), 'shortMonthDay'))
      : [start, end].map(
          (date) => `${formatDate(date, 'shortMonthDay')}, ${formatDate(date, 'time')}`,
        );
    return boundaries.join(' – ');
  }
  if (schedule.allDay) return labels.allDay;
  if (schedule.startsAt === schedule.endsAt) return formatDate(start, 'time');
  return formatTimeRange(start, end, formatDate);
}

/** Like `formatEventTime`, but always names the day: "Tomorrow · 10:00 – 11:30 a.m." */
export function formatEventDateTime(schedule: EventSchedule, context: EventTextContext): string {
  const { formatDate, today, labels } = context;
  const { start, firstDate, lastDate } = getEventInterval(schedule);
  const time = formatEventTime(schedule, context);
  if (firstDate !== lastDate) return time;
  const relativeDay = [labels.today, labels.tomorrow][countDaysBetween(today, firstDate)];
  return `${relativeDay ?? formatDate(start, 'weekdayMonthDay')} · ${time}`;
}
