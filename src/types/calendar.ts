import type { EventDraft } from '@/domain/event-draft';

/** `closed` is a cancellation on iOS, and any outcome on Android, which reports none. */
type AddEventResult =
  | { status: 'saved' }
  | { status: 'closed' }
  | { status: 'denied'; canAskAgain: boolean };

export type CalendarAdapter = {
  /** Requests permission, then opens the system's form. Rejects when the form cannot open. */
  addEvent: (draft: EventDraft) => Promise<AddEventResult>;
};
