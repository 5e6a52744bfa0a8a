import type { CalendarEvent } from '@/domain/calendar/calendar-event';

import type { Database } from '../database';

type StoredCalendar = { events: CalendarEvent[]; sourceUrl: string; fetchedAt: Date };

type CalendarRepository = {
  getCalendar: () => Promise<StoredCalendar | null>;
  saveCalendar: (calendar: StoredCalendar) => Promise<void>;
  deleteCalendar: () => Promise<void>;
};

/** Startup reads the document, so it holds a series' description once, not once per occurrence. */
type CalendarDocument = {
  descriptions: (string | null)[];
  entries: [event: Omit<CalendarEvent, 'description'>, descriptionIndex: number][];
};

function serializeEvents(events: readonly CalendarEvent[]): string {
  const descriptionIndexes = new Map<string | null, number>();
  const entries: CalendarDocument['entries'] = events.map(({ description, ...event }) => {
    const index = descriptionIndexes.get(description) ?? descriptionIndexes.size;
    descriptionIndexes.set(description, index);
    return [event, index];
  });
  const descriptions = [...descriptionIndexes.keys()];
  return JSON.stringify({ descriptions, entries } satisfies CalendarDocument);
}

function deserializeEvents(json: string): CalendarEvent[] {
  const { descriptions, entries }: CalendarDocument = JSON.parse(json);
  return entries.map(([event, index]) =>
    Object.assign(event, { description: descriptions[index] ?? null }),
  );
}

export function createCalendarRepository(database: Database): CalendarRepository {
  return {
    async getCalendar() {
      const [row] = await database.getRows<{
        source_url: string;
        fetched_at: string;
        document: string;
      }>('SELECT * FROM calendar_feed');
      if (!row) return null;
      return {
        events: deserializeEvents(row.document),
        sourceUrl: row.source_url,
        fetchedAt: new Date(row.fetched_at),
      };
    },
    saveCalendar: ({ events, sourceUrl, fetchedAt }) =>
      database.runStatement(
        'REPLACE INTO calendar_feed (singleton, source_url, fetched_at, document) VALUES (1, ?, ?, ?)',
        [sourceUrl, fetchedAt.toISOString(), serializeEvents(events)],
      ),
    deleteCalendar: () => database.runStatement('DELETE FROM calendar_feed'),
  };
}
