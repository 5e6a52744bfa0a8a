import { format } from 'date-fns/format';

import type { CalendarEvent } from '@/domain/calendar/calendar-event';

import { inspectCalendar } from './inspect-calendar';
import { type Report, reportRejection } from './report-feed';

/** Reports what the app would show and skip, at the time `now`, for the ICS file in `bytes`. */
export async function reportCalendar(bytes: Buffer, now: Date): Promise<Report> {
  const inspection = await inspectCalendar(bytes, now);
  if (inspection.status === 'rejected') return reportRejection(inspection.reason);

  const { events, skippedCount } = inspection;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return {
    isValid: skippedCount === 0,
    lines: [
      `Events that the app would show (times in ${timeZone}): ${events.length}`,
      ...events.map(formatEvent),
      `Events that the app would skip: ${skippedCount}`,
    ],
  };
}

function formatEvent({ allDay, startsAt, title, location }: CalendarEvent): string {
  const start = allDay ? `${startsAt} all day` : format(startsAt, 'yyyy-MM-dd HH:mm');
  return `  ${start}  ${title || '(no title)'}${location ? `, ${location}` : ''}`;
}
