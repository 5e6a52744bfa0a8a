import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type { DeploymentDates } from './deployment';
import { type LocalDate, toLocalDate } from './local-date';

type MilestoneName =
  | 'firstMonth'
  | 'halfway'
  | 'hundredDaysLeft'
  | 'thirtyDaysLeft'
  | 'sevenDaysLeft';

export type Milestone = { name: MilestoneName; date: LocalDate };

/** Returns the first milestone on or after `today` that falls between the start and the return. */
export function findNextMilestone(
  { startAt, returnAt }: DeploymentDates,
  today: LocalDate,
): Milestone | null {
  const instants: [MilestoneName, Date | null][] = [
    ['halfway', startAt && returnAt && new Date((startAt.getTime() + returnAt.getTime()) / 2)],
    ['firstMonth', startAt && addMonths(startAt, 1)],
    ['hundredDaysLeft', returnAt && addDays(returnAt, -100)],
    ['thirtyDaysLeft', returnAt && addDays(returnAt, -30)],
    ['sevenDaysLeft', returnAt && addDays(returnAt, -7)],
  ];

  let nextMilestone: Milestone | null = null;
  for (const [name, instant] of instants) {
    if (!instant || (startAt && instant <= startAt) || (returnAt && instant >= returnAt)) continue;
    const date = toLocalDate(instant);
    if (date >= today && (!nextMilestone || date < nextMilestone.date))
      nextMilestone = { name, date };
  }
  return nextMilestone;
}
