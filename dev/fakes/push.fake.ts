import type { ReminderTarget } from '@/domain/reminder-plan';
import type { ReminderTime } from '@/domain/reminder-time';
import type { DailyReminderOptions, DatedReminderRequest, PushService } from '@/types/push';

import { assertCapability, type SimulatedDevice } from './simulated-device';

const INSTALL_TOKEN = 'fake-install-token';

export type FakePushService = PushService & {
  /** The calls that change the registration or the schedule, oldest first. */
  calls: (keyof PushService)[];
  dailyReminder: (DailyReminderOptions & { time: ReminderTime }) | null;
  datedReminders: readonly DatedReminderRequest[];
  /** Without a subscriber the tap waits for one, like a tap that launches the app. */
  tapReminder: (target: ReminderTarget) => void;
};

export function createFakePushService(device: SimulatedDevice): FakePushService {
  let tapListener: ((target: ReminderTarget) => void) | null = null;
  let pendingTarget: ReminderTarget | null = null;

  const service: FakePushService = {
    calls: [],
    dailyReminder: null,
    datedReminders: [],
    async register() {
      service.calls.push('register');
      return (await service.hasPermission())
        ? { status: 'registered', installToken: INSTALL_TOKEN }
        : { status: 'denied' };
    },
    async unregister() {
      service.calls.push('unregister');
      service.dailyReminder = null;
      service.datedReminders = [];
    },
    async scheduleReminder(time, options) {
      service.calls.push('scheduleReminder');
      assertCapability(device, 'canScheduleReminders');
      service.dailyReminder = time ? { time, ...options } : null;
    },
    async scheduleDatedReminders(reminders) {
      service.calls.push('scheduleDatedReminders');
      service.datedReminders = reminders;
    },
    hasPermission: async () => device.getState().notificationPermission === 'granted',
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = null;
      return () => {
        tapListener = null;
      };
    },
    tapReminder(target) {
      if (tapListener) tapListener(target);
      else pendingTarget = target;
    },
  };
  return service;
}
