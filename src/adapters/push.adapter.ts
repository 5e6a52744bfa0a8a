import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_TARGETS, type ReminderTarget } from '@/domain/reminder-plan';
import { listDailyOccurrences, type ReminderTime } from '@/domain/reminder-time';
import type { DailyReminderOptions, DatedReminderRequest, PushService } from '@/types/push';

const CHANNEL_ID = 'reminders';
// Requesting a real token would contact Apple, Google or Expo, and local reminders need none.
const LOCAL_INSTALL_TOKEN = 'local';

const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;

type NotificationRequest = Notifications.NotificationRequestInput;

function buildContent(target: ReminderTarget, message: string): NotificationRequest['content'] {
  return { body: message, sound: true, data: { target } };
}

function buildDatedRequest({
  target,
  message,
  firesAt,
}: DatedReminderRequest): NotificationRequest {
  return {
    content: buildContent(target, message),
    trigger: { type: DATE, date: firesAt, channelId: CHANNEL_ID },
  };
}

function buildDailyRequests(
  time: ReminderTime,
  { message, endsAt }: DailyReminderOptions,
): NotificationRequest[] {
  // A DAILY trigger cannot end, so a reminder with `endsAt` is one request per day.
  if (endsAt) {
    return listDailyOccurrences(time, new Date(), endsAt).map((firesAt) =>
      buildDatedRequest({ target: 'tips', message, firesAt }),
    );
  }
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return [
    {
      content: buildContent('tips', message),
      trigger: { type: DAILY, hour, minute, channelId: CHANNEL_ID },
    },
  ];
}

async function replaceRequests(
  prefix: 'daily' | 'dated',
  requests: NotificationRequest[],
): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const [index, request] of requests.entries()) {
    await Notifications.scheduleNotificationAsync({ ...request, identifier: `${prefix}-${index}` });
  }
}

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this response again.
    Notifications.clearLastNotificationResponse();
    const target = REMINDER_TARGETS.find(
      (candidate) => candidate === notification.request.content.data?.target,
    );
    if (target) listener(target);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushService(): PushService {
  // Without a handler, a reminder that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async register(channelName) {
      // Android 13 shows the permission prompt only after a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted
        ? { status: 'registered', installToken: LOCAL_INSTALL_TOKEN }
        : { status: 'denied' };
    },
    async unregister() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    scheduleReminder: (time, options) =>
      replaceRequests('daily', time ? buildDailyRequests(time, options) : []),
    scheduleDatedReminders: (reminders) =>
      replaceRequests('dated', reminders.map(buildDatedRequest)),
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    subscribeToTaps,
  };
}
