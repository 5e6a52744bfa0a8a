import type { DeploymentDates } from './deployment';
import { calculateStage, type Stage } from './deployment-stage';
import type { LocalDate } from './local-date';
import { listStageChanges, type StageChange } from './reminder-stage-changes';
import {
  getFirstOccurrence,
  getOccurrence,
  MAX_DAILY_OCCURRENCES,
  type ReminderTime,
} from './reminder-time';

const MAX_PENDING_IOS_NOTIFICATIONS = 64;
const MAX_DATED_REMINDERS = MAX_PENDING_IOS_NOTIFICATIONS - MAX_DAILY_OCCURRENCES;

/** The tabs that a reminder can open. */
export const REMINDER_TARGETS = ['tips', 'checklists'] as const;
export type ReminderTarget = (typeof REMINDER_TARGETS)[number];

export type DatedReminder = { target: ReminderTarget; firesAt: Date };

export type ReminderPlan = {
  /** Null when the current stage has no unread tip. */
  dailyTime: ReminderTime | null;
  /** The end of the current stage, or null when it has none. */
  dailyEndsAt: Date | null;
  datedReminders: DatedReminder[];
};

type ReminderInputs = {
  now: Date;
  time: ReminderTime;
  dates: DeploymentDates;
  unreadTips: readonly { stage: Stage }[];
  checklistItems: readonly { done: boolean; dueDate: LocalDate | null }[];
};

function hasUnreadTip({ unreadTips }: ReminderInputs, stage: Stage): boolean {
  return unreadTips.some((tip) => tip.stage === stage);
}

function listStageReminders(inputs: ReminderInputs, changes: StageChange[]): DatedReminder[] {
  return changes.flatMap(({ stage, startsAt }, index) => {
    const firesAt = getFirstOccurrence(inputs.time, startsAt);
    const nextChange = changes[index + 1];
    const isWithinStage = !nextChange || firesAt < nextChange.startsAt;
    return isWithinStage && hasUnreadTip(inputs, stage) ? { target: 'tips', firesAt } : [];
  });
}

function listDueDateReminders({ time, checklistItems }: ReminderInputs): DatedReminder[] {
  const dueDates = checklistItems.flatMap(({ done, dueDate }) => (dueDate && !done ? dueDate : []));
  return [...new Set(dueDates)]
    .sort()
    .map((dueDate) => ({ target: 'checklists', firesAt: getOccurrence(time, dueDate) }));
}

export function buildReminderPlan(inputs: ReminderInputs): ReminderPlan {
  const { now, time, dates } = inputs;
  const changes = listStageChanges(dates, now);
  return {
    dailyTime: hasUnreadTip(inputs, calculateStage(dates, now)) ? time : null,
    dailyEndsAt: changes[0]?.startsAt ?? null,
    // In this order the limit drops the latest due dates, and never a stage.
    datedReminders: [...listStageReminders(inputs, changes), ...listDueDateReminders(inputs)]
      .filter(({ firesAt }) => firesAt > now)
      .slice(0, MAX_DATED_REMINDERS),
  };
}
