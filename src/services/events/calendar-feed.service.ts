import { MAX_CALENDAR_BYTES } from '@/constants/limits';
import type { CalendarEvent } from '@/domain/calendar/calendar-event';
import { parseCalendar } from '@/domain/calendar/parse-calendar';
import { toDownloadUrl } from '@/domain/event-urls';
import { canLoadUrl } from '@/domain/url-policy';
import { logError } from '@/lib/logger';
import type { Adapters } from '@/types/adapters';

/** Rejects when the URL is not allowed, the request fails or its body is not a calendar. */
export async function fetchCalendarEvents(
  { httpClient, feedUrl }: Pick<Adapters, 'httpClient' | 'feedUrl'>,
  calendarFeedUrl: string,
  now: Date,
): Promise<CalendarEvent[]> {
  const url = toDownloadUrl(calendarFeedUrl);
  if (!canLoadUrl(url, feedUrl)) {
    throw new Error(`calendarFeedUrl ${url} is neither HTTPS nor on the origin of feedUrl`);
  }
  const body = await httpClient.getText(url, MAX_CALENDAR_BYTES);
  const { events, skippedCount } = await parseCalendar(body, now);
  if (skippedCount > 0) logError(`Skipped calendar events: skippedCount is ${skippedCount}`);
  return events;
}
