import type { CalendarEvent } from './calendar-event';
import { splitComponents } from './components';
import { DAY_MS } from './date-time';
import type { TimeRange } from './date-time';
import { parseEventDefinition } from './event-definition';
import type { EventDefinition } from './event-definition';
import { createFinishedEventPredicate, getSeriesKey } from './event-prefilter';
import { expandSeries } from './expand-series';
import { createCalendarEvent, getTimeRange } from './occurrence';
import { createTimeSlicer } from './time-slicer';
import type { YieldIfDue } from './time-slicer';
import { createTimeZoneResolver } from './time-zone-resolver';

export interface ParsedCalendar {
  /** Sorted by start. An all-day event starts at midnight in the device zone. */
  events: CalendarEvent[];
  /** The number of VEVENTs that are malformed or whose rule exceeds the iteration limit. */
  skippedCount: number;
}

interface GroupedComponents {
  calendarText: string;
  timeZoneTexts: string[];
  eventTextsBySeries: Map<string, string[]>;
  incompleteEventCount: number;
}

interface SortableEvent {
  event: CalendarEvent;
  startMs: number;
}

const WINDOW_MS = 365 * DAY_MS;
const MAX_EVENT_COUNT = 100_000;

/**
 * Returns the occurrences in `icsText` that have not ended at `now`, start within 365 days and
 * are not cancelled. Rejects when `icsText` is not a complete calendar.
 */
export async function parseCalendar(icsText: string, now: Date): Promise<ParsedCalendar> {
  const window = { startMs: now.getTime(), endMs: now.getTime() + WINDOW_MS };
  const yieldIfDue = createTimeSlicer();
  const { calendarText, timeZoneTexts, eventTextsBySeries, incompleteEventCount } =
    await groupComponents(icsText, yieldIfDue);
  const resolveZone = createTimeZoneResolver(calendarText, timeZoneTexts, window.endMs + WINDOW_MS);
  const isFinishedEvent = createFinishedEventPredicate(window.startMs);

  const eventsById = new Map<string, SortableEvent>();
  let skippedCount = incompleteEventCount;
  for (const eventTexts of eventTextsBySeries.values()) {
    await yieldIfDue();
    if (eventTexts.every(isFinishedEvent)) continue;

    const definitions: EventDefinition[] = [];
    for (const eventText of eventTexts) {
      try {
        definitions.push(parseEventDefinition(eventText, resolveZone));
      } catch {
        skippedCount++;
      }
      await yieldIfDue();
    }
    try {
      for (const entry of listEvents(definitions, window)) eventsById.set(entry.event.id, entry);
    } catch {
      skippedCount++;
    }
    if (eventsById.size > MAX_EVENT_COUNT) {
      throw new Error(
        `Event count ${eventsById.size} exceeds MAX_EVENT_COUNT (${MAX_EVENT_COUNT})`,
      );
    }
  }

  const entries = [...eventsById.values()].sort((first, second) => first.startMs - second.startMs);
  return { events: entries.map((entry) => entry.event), skippedCount };
}

async function groupComponents(
  icsText: string,
  yieldIfDue: YieldIfDue,
): Promise<GroupedComponents> {
  const groups: GroupedComponents = {
    calendarText: '',
    timeZoneTexts: [],
    eventTextsBySeries: new Map(),
    incompleteEventCount: 0,
  };
  for (const { name, text, isComplete } of splitComponents(icsText)) {
    if (name === 'VCALENDAR') {
      groups.calendarText += text.trimEnd();
    } else if (name === 'VTIMEZONE') {
      groups.timeZoneTexts.push(text);
    } else if (isComplete) {
      const seriesKey = getSeriesKey(text);
      const eventTexts = groups.eventTextsBySeries.get(seriesKey) ?? [];
      eventTexts.push(text);
      groups.eventTextsBySeries.set(seriesKey, eventTexts);
    } else {
      groups.incompleteEventCount++;
    }
    await yieldIfDue();
  }
  return groups;
}

function listEvents(definitions: readonly EventDefinition[], window: TimeRange): SortableEvent[] {
  const entries: SortableEvent[] = [];
  for (const occurrence of expandSeries(definitions, window)) {
    const timeRange = getTimeRange(occurrence);
    if (timeRange.endMs > window.startMs && timeRange.startMs < window.endMs) {
      entries.push({
        event: createCalendarEvent(occurrence, timeRange),
        startMs: timeRange.startMs,
      });
    }
  }
  return entries;
}
