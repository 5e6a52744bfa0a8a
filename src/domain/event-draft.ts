import { parseISO } from 'date-fns/parseISO';

import type { CalendarEvent } from './calendar/calendar-event';
import { parseEventDescription } from './calendar/event-description';
import { type EventSchedule, getEventInterval } from './event-schedule';

/** One occurrence, as it is handed to the device's calendar. */
export type EventDraft = EventSchedule & { title: string; location: string; notes: string };

export function buildEventDraft(event: CalendarEvent, title: string): EventDraft {
  const { allDay, startsAt, endsAt } = event;
  const { text, links } = parseEventDescription(event.description);
  const linkLines = links
    .filter(({ url }) => !text.includes(url))
    .map(({ label, url }) => (label === url ? url : `${label}\n${url}`));
  const notes = [text, ...linkLines].join('\n\n').trim();
  return { title, allDay, startsAt, endsAt, location: event.location ?? '', notes };
}

/**
 * Android stores an all-day event from UTC midnight with an exclusive end. iOS uses local midnight
 * and an inclusive last day.
 */
export function getPlatformDates(
  schedule: EventSchedule,
  platform: string,
): { startDate: Date; endDate: Date } {
  if (schedule.allDay && platform === 'ios') {
    const { start, lastDate } = getEventInterval(schedule);
    return { startDate: start, endDate: parseISO(lastDate) };
  }
  return { startDate: new Date(schedule.startsAt), endDate: new Date(schedule.endsAt) };
}
