import type { MailingDeadline } from './content/item-schemas';
import type { LocalDate } from './local-date';

/** Returns the earliest of `deadlines` on or after `today`, or null when all have passed. */
export function findNextDeadline(
  deadlines: readonly MailingDeadline[],
  today: LocalDate,
): MailingDeadline | null {
  const upcomingDeadlines = deadlines.filter(({ date }) => date >= today);
  return (
    upcomingDeadlines.sort((first, second) => first.date.localeCompare(second.date))[0] ?? null
  );
}
