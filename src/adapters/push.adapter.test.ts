import * as Notifications from 'expo-notifications';

import { createPushService } from './push.adapter';

const mockRequests = new Map<string, Notifications.NotificationRequestInput>();
let mockLastResponse: object | null = null;

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: async (request) => mockRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const DAILY_OPTIONS = { message: 'A tip', endsAt: null };
const DATED_REMINDER = {
  target: 'checklists',
  message: 'A list',
  firesAt: new Date('2025-05-01T19:00'),
} as const;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2025-04-01T12:00') });
  mockRequests.clear();
});

test('a daily reminder without an end is one repeating request', async () => {
  await createPushService().scheduleReminder('07:30', DAILY_OPTIONS);

  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { data: { target: 'tips' } }, trigger: { type: 'daily', hour: 7, minute: 30 } },
  ]);
});

test('a daily reminder with an end is one request per remaining day', async () => {
  const endsAt = new Date('2025-04-03T12:00');

  await createPushService().scheduleReminder('19:00', { ...DAILY_OPTIONS, endsAt });

  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { trigger: { type: 'date', date: new Date('2025-04-01T19:00') } },
    { trigger: { type: 'date', date: new Date('2025-04-02T19:00') } },
  ]);
});

test('dated reminders replace the previous ones', async () => {
  const service = createPushService();
  await service.scheduleDatedReminders([DATED_REMINDER, DATED_REMINDER]);

  await service.scheduleDatedReminders([DATED_REMINDER]);

  expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(1);
});

test('cancelling the daily reminder keeps the dated ones', async () => {
  const service = createPushService();
  await service.scheduleReminder('19:00', DAILY_OPTIONS);
  await service.scheduleDatedReminders([DATED_REMINDER]);

  await service.scheduleReminder(null, DAILY_OPTIONS);

  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { body: 'A list' } },
  ]);
});

test.each([
  ['is reported once', 'tips', [['tips']]],
  ['is ignored with an unknown target', 'settings', []],
])('the tap that launched the app %s', (_description, target, expectedCalls) => {
  mockLastResponse = { notification: { request: { content: { data: { target } } } } };
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);
  createPushService().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
