import { setImmediate as flushPromises } from 'node:timers/promises';

import { resumeDevice } from '@dev/fakes/simulated-device';
import { buildFeed, buildTip, FEED_URL } from '@tests/support/build-feed';
import { createTestPhone, startApplication } from '@tests/support/test-phone';

import type { Preferences } from '@/domain/preferences';

import { startReminderSync } from './reminder-sync.service';

const TIP_MESSAGE = 'A tip is waiting when you have a moment.';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

/** Starts on 2025-04-01 in Mid-deployment, with one unread tip and a return on 2025-06-27. */
async function startSync({ pushEnabled = true, tips = [buildTip()] } = {}) {
  const phone = await createTestPhone({ feed: buildFeed({ tips }), preferences: { pushEnabled } });
  const application = await startApplication(phone);
  await application.stores.content.getState().refreshContent();
  const stopSync = startReminderSync(application);
  await flushPromises();
  return { ...application.stores, phone, pushService: phone.adapters.pushService, stopSync };
}

test('schedules nothing while reminders are off', async () => {
  const { pushService } = await startSync({ pushEnabled: false });

  expect(pushService.calls).toEqual(['unregister']);
});

test('schedules the daily reminder until the end of the stage', async () => {
  const { pushService } = await startSync();

  expect(pushService.dailyReminder).toEqual({
    time: '19:00',
    message: TIP_MESSAGE,
    endsAt: new Date('2025-05-28T12:00'),
  });
});

test('the reminder on the day of return has the same text as any other', async () => {
  const { pushService } = await startSync({ tips: [buildTip({ stage: 'reunion' })] });

  expect(pushService.datedReminders).toEqual([
    { target: 'tips', firesAt: new Date('2025-06-27T19:00'), message: TIP_MESSAGE },
  ]);
});

test('cancels the daily reminder when the last tip is read', async () => {
  const { pushService, tips } = await startSync();

  await tips.getState().markTipRead('tip-1');
  await flushPromises();

  expect(pushService.dailyReminder).toBeNull();
});

test('starts the daily reminder when a refresh adds a tip', async () => {
  const { pushService, content, phone } = await startSync({ tips: [] });
  const feed = buildFeed({ version: 2, tips: [buildTip()] });
  phone.adapters.httpClient.setResponse(FEED_URL, JSON.stringify(feed));

  await content.getState().refreshContent();
  await flushPromises();

  expect(pushService.dailyReminder).toMatchObject({ time: '19:00' });
});

test.each([
  [{ reminderTime: '07:30' }, expect.objectContaining({ time: '07:30' })],
  [{ language: 'fr' }, expect.objectContaining({ message: expect.stringMatching(/^Un conseil/) })],
  [{ pushEnabled: false }, null],
] as const)('applies the preference %j', async (changes, expectedReminder) => {
  const { pushService, profile } = await startSync();

  await profile.getState().updatePreferences(changes);
  await flushPromises();

  expect(pushService.dailyReminder).toEqual(expectedReminder);
});

test('cancels the stage reminders when the deployment is deleted', async () => {
  const { pushService, deployment } = await startSync({ tips: [buildTip({ stage: 'reunion' })] });

  await deployment.getState().deleteDeployment();
  await flushPromises();

  expect(pushService.datedReminders).toEqual([]);
});

test('schedules a due date without the text of its item', async () => {
  const { pushService, checklists } = await startSync();
  const { createChecklist, addItems, updateItem } = checklists.getState();
  const checklistId = await createChecklist('Homecoming');
  await addItems(checklistId, ['Drive to the airport']);

  await updateItem(checklistId, checklists.getState().checklists[0].items[0].id, {
    dueDate: '2025-04-05',
  });
  await flushPromises();

  expect(pushService.datedReminders).toEqual([
    {
      target: 'checklists',
      firesAt: new Date('2025-04-05T19:00'),
      message: 'Take a look at your checklists.',
    },
  ]);
});

test('replaces a stage reminder with the daily reminder on a resume in that stage', async () => {
  const { pushService, phone } = await startSync({ tips: [buildTip({ stage: 'reunion' })] });

  resumeDevice(phone.device, { clockOffsetMs: Date.parse('2025-06-27T15:00') - Date.now() });
  await flushPromises();

  expect(pushService).toMatchObject({ dailyReminder: { time: '19:00' }, datedReminders: [] });
});

test('makes no call for a change that leaves the plan as it is', async () => {
  const { pushService, deployment } = await startSync();
  pushService.calls = [];

  await deployment.getState().cycleClockMode();
  await flushPromises();

  expect(pushService.calls).toEqual([]);
});

test('retries a failed schedule on the next change', async () => {
  const { pushService, profile, deployment } = await startSync();
  jest.spyOn(pushService, 'scheduleReminder').mockRejectedValueOnce(new Error('Injected failure'));
  await profile.getState().updatePreferences({ reminderTime: '07:30' });
  await flushPromises();

  await deployment.getState().cycleClockMode();
  await flushPromises();

  expect(pushService.dailyReminder).toMatchObject({ time: '07:30' });
});

describe('a scheduling failure', () => {
  async function startFailingSync() {
    const { pushService, profile, toasts } = await startSync({ pushEnabled: false });
    jest.spyOn(pushService, 'scheduleReminder').mockRejectedValue(new Error('Injected failure'));
    const showToast = jest.spyOn(toasts.getState(), 'showToast');
    async function updatePreferences(changes: Partial<Preferences>) {
      await profile.getState().updatePreferences(changes);
      await flushPromises();
    }
    await updatePreferences({ pushEnabled: true });
    return { showToast, updatePreferences };
  }

  test('is reported', async () => {
    const { showToast } = await startFailingSync();

    expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/^Couldn’t set your reminders/));
  });

  test('is not reported again by a retry', async () => {
    const { showToast, updatePreferences } = await startFailingSync();

    await updatePreferences({ appearance: 'dark' });

    expect(showToast).toHaveBeenCalledTimes(1);
  });

  test('is reported again after reminders are turned off and on', async () => {
    const { showToast, updatePreferences } = await startFailingSync();

    await updatePreferences({ pushEnabled: false });
    await updatePreferences({ pushEnabled: true });

    expect(showToast).toHaveBeenCalledTimes(2);
  });
});

test('ignores changes after it is stopped', async () => {
  const { pushService, profile, stopSync } = await startSync();

  stopSync();
  await profile.getState().updatePreferences({ reminderTime: '07:30' });
  await flushPromises();

  expect(pushService.dailyReminder).toMatchObject({ time: '19:00' });
});
