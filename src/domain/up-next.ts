import type { CalendarEvent } from './calendar/calendar-event';
import type { Checklist, ChecklistItem } from './checklist';
import type { MailingDeadline, Tip } from './content/item-schemas';
import type { DeploymentDates } from './deployment';
import { getEventInterval } from './event-schedule';
import { countDaysBetween, type LocalDate } from './local-date';
import { findNextDeadline } from './mailing-deadline';
import { findNextMilestone, type Milestone } from './milestones';

const MAX_ENTRY_COUNT = 4;
const DUE_ITEM_HORIZON_DAYS = 7;
const DEADLINE_HORIZON_DAYS = 21;

type DatedEntry = { date: LocalDate } & (
  | { kind: 'item'; checklist: Checklist; item: ChecklistItem }
  | { kind: 'deadline'; deadline: MailingDeadline }
  | { kind: 'event'; event: CalendarEvent }
  | { kind: 'milestone'; milestone: Milestone }
);

export type UpNextEntry = DatedEntry | { kind: 'tip'; tip: Tip; unreadCount: number };

type UpNextSources = {
  unreadTips: readonly Tip[];
  checklists: readonly Checklist[];
  deadlines: readonly MailingDeadline[];
  upcomingEvents: readonly CalendarEvent[];
  dates: DeploymentDates;
};

function findEarliestDueItem(checklists: readonly Checklist[]): DatedEntry | null {
  let earliest: DatedEntry | null = null;
  for (const checklist of checklists) {
    for (const item of checklist.items) {
      if (item.done || !item.dueDate) continue;
      if (!earliest || item.dueDate < earliest.date)
        earliest = { kind: 'item', date: item.dueDate, checklist, item };
    }
  }
  return earliest;
}

function listDatedEntries(sources: UpNextSources, today: LocalDate): DatedEntry[] {
  const entries: DatedEntry[] = [];

  const dueItem = findEarliestDueItem(sources.checklists);
  if (dueItem && countDaysBetween(today, dueItem.date) <= DUE_ITEM_HORIZON_DAYS)
    entries.push(dueItem);

  const deadline = findNextDeadline(sources.deadlines, today);
  if (deadline && countDaysBetween(today, deadline.date) <= DEADLINE_HORIZON_DAYS) {
    entries.push({ kind: 'deadline', date: deadline.date, deadline });
  }

  // An event that began on an earlier day would hold this entry for its whole duration.
  const event = sources.upcomingEvents.find(
    (candidate) => getEventInterval(candidate).firstDate >= today,
  );
  if (event) entries.push({ kind: 'event', date: getEventInterval(event).firstDate, event });

  const milestone = findNextMilestone(sources.dates, today);
  if (milestone) entries.push({ kind: 'milestone', date: milestone.date, milestone });

  return entries.sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns the next unread tip, then the soonest dated entries. There is at most one of each kind. */
export function selectUpNext(sources: UpNextSources, today: LocalDate): UpNextEntry[] {
  const [tip] = sources.unreadTips;
  const tipEntries: UpNextEntry[] = tip
    ? [{ kind: 'tip', tip, unreadCount: sources.unreadTips.length }]
    : [];
  return [...tipEntries, ...listDatedEntries(sources, today)].slice(0, MAX_ENTRY_COUNT);
}
