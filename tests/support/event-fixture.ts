import { launchAppOn } from './app-driver';
import { buildCalendar, buildEvent } from './build-calendar';
import { buildFeed } from './build-feed';
import { createTestPhone, type TestPhoneOptions } from './test-phone';

export const CALENDAR_URL = 'https://calendar.example/centre.ics';
export const DETAIL_URL = '/events/potluck_single';
export const TIME_LINES = ['DTSTART:20250410T213000Z', 'DTEND:20250410T233000Z'];

export function buildPotluck(...lines: string[]) {
  return buildCalendar(buildEvent('UID:potluck', 'SUMMARY:Potluck', ...TIME_LINES, ...lines));
}

type Options = Pick<TestPhoneOptions, 'device' | 'now'> & {
  url?: string;
  response?: string | Error | Promise<string>;
};

export async function createCalendarPhone({ response = buildPotluck(), ...options }: Options = {}) {
  const phone = await createTestPhone({
    ...options,
    feed: buildFeed({ calendarFeedUrl: CALENDAR_URL }),
  });
  phone.adapters.httpClient.setResponse(CALENDAR_URL, response);
  return phone;
}

export async function launchEvents({ url = '/events', ...options }: Options = {}) {
  const phone = await createCalendarPhone(options);
  await launchAppOn(phone, url);
  return phone;
}
