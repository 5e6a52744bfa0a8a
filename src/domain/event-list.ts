import { isSameYear } from 'date-fns/isSameYear';

import type { CalendarEvent } from './calendar/calendar-event';
import { getListDate } from './event-schedule';
import { type LocalDate, parseLocalDate } from './local-date';

type DatedEvent = { event: CalendarEvent; date: Date };

export type EventListItem =
  | { kind: 'month'; key: string; date: Date; isCurrentYear: boolean }
  | ({ kind: 'event'; key: string; isFirst: boolean; isLast: boolean } & DatedEvent);

function groupByMonth(events: readonly CalendarEvent[], today: Date): Map<string, DatedEvent[]> {
  const eventsByMonth = new Map<string, DatedEvent[]>();
  for (const event of events) {
    const date = getListDate(event, today);
    const month = `${date.getFullYear()}-${date.getMonth() + 1}`;
    const monthEvents = eventsByMonth.get(month) ?? [];
    monthEvents.push({ event, date });
    eventsByMonth.set(month, monthEvents);
  }
  return eventsByMonth;
}

/** Returns the items of a flat list: each month's heading, followed by that month's `events`. */
export function buildEventList(
  events: readonly CalendarEvent[],
  today: LocalDate,
): EventListItem[] {
  const todayDate = parseLocalDate(today);
  const items: EventListItem[] = [];
  for (const [month, monthEvents] of groupByMonth(events, todayDate)) {
    monthEvents.forEach(({ event, date }, index) => {
      const isFirst = index === 0;
      const isLast = index === monthEvents.length - 1;
      if (isFirst) {
        const isCurrentYear = isSameYear(date, todayDate);
        items.push({ kind: 'month', key: `month:${month}`, date, isCurrentYear });
      }
      items.push({ kind: 'event', key: `event:${event.id}`, event, date, isFirst, isLast });
    });
  }
  return items;
}
