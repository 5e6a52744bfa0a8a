import type { DatedReminder, ReminderTarget } from '@/domain/reminder-plan';
import type { ReminderTime } from '@/domain/reminder-time';

type Registration = { status: 'registered'; installToken: string } | { status: 'denied' };

export type DailyReminderOptions = {
  message: string;
  /** Null repeats the reminder until it is replaced. */
  endsAt: Date | null;
};

export type DatedReminderRequest = DatedReminder & { message: string };

/** Reminders that the phone schedules and delivers by itself, without a push vendor. */
export type PushService = {
  /** Requests the permission. Android lists the reminders under `channelName` in its settings. */
  register: (channelName: string) => Promise<Registration>;
  /** Cancels every scheduled reminder and removes those already delivered. */
  unregister: () => Promise<void>;
  /** Replaces the daily tip reminder. A null `time` cancels it. */
  scheduleReminder: (time: ReminderTime | null, options: DailyReminderOptions) => Promise<void>;
  /** Replaces every dated reminder. */
  scheduleDatedReminders: (reminders: readonly DatedReminderRequest[]) => Promise<void>;
  /** Reads the permission without a prompt. */
  hasPermission: () => Promise<boolean>;
  /**
   * Calls `listener` for each tap on a reminder, including a tap that launched the app. Returns the
   * unsubscribe function.
   */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
};
