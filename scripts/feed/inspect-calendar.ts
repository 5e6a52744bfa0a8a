import { isUtf8 } from 'node:buffer';

import { MAX_CALENDAR_BYTES } from '@/constants/limits';
import { parseCalendar, type ParsedCalendar } from '@/domain/calendar/parse-calendar';

import { ENCODING_MESSAGE } from './content-error';

export type CalendarInspection =
  | ({ status: 'success' } & ParsedCalendar)
  | { status: 'rejected'; reason: string };

/** Applies the app's size limit and parser to the ICS file in `bytes`. */
export async function inspectCalendar(bytes: Buffer, now: Date): Promise<CalendarInspection> {
  if (bytes.length > MAX_CALENDAR_BYTES) {
    const reason = `The size, ${bytes.length} bytes, exceeds the limit of ${MAX_CALENDAR_BYTES}. Export a shorter date range.`;
    return { status: 'rejected', reason };
  }
  if (!isUtf8(bytes)) {
    return { status: 'rejected', reason: ENCODING_MESSAGE };
  }
  try {
    return { status: 'success', ...(await parseCalendar(new TextDecoder().decode(bytes), now)) };
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    const reason = `The file is not a complete iCalendar file (${cause}). Export the calendar again as ICS.`;
    return { status: 'rejected', reason };
  }
}
