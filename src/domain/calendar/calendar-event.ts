/** One occurrence of an event in the centre's calendar. */
export interface CalendarEvent {
  /** Unique per occurrence. It stays the same across refreshes, also when the occurrence moves. */
  id: string;
  /** The iCalendar UID, which all occurrences of a series share. */
  uid: string;
  /** Empty when the event has no SUMMARY. */
  title: string;
  allDay: boolean;
  /** An ISO instant, or `YYYY-MM-DD` when `allDay`. */
  startsAt: string;
  /** An ISO instant, or an exclusive `YYYY-MM-DD` when `allDay`. */
  endsAt: string;
  location: string | null;
  /** Plain text or HTML, as published. `parseEventDescription` prepares it for display. */
  description: string | null;
}
