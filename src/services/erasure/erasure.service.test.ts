import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildFeed, buildTip } from '@tests/support/build-feed';
import { createTestPhone, startApplication } from '@tests/support/test-phone';

import { createCalendarRepository } from '@/services/db/repositories/calendar.repository';
import { startReminderSync } from '@/services/reminders/reminder-sync.service';

import { eraseUserData } from './erasure.service';

const PDF = { id: 'guide', title: 'Guide', url: 'https://centre.example/guide.pdf' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

async function createFixture() {
  const phone = await createTestPhone({
    recordScale: 1,
    feed: buildFeed({ tips: [buildTip()] }),
  });
  const application = await startApplication(phone);
  return { ...phone, phone, application, stores: application.stores };
}

test('deletes the profile with its install id', async () => {
  const { application, database } = await createFixture();

  await eraseUserData(application);

  expect(await database.getRows('SELECT * FROM device_profile')).toEqual([]);
});

test('empties the stores', async () => {
  const { application, stores } = await createFixture();
  await stores.tips.getState().setBookmarked('tip-1', true);

  await eraseUserData(application);

  expect(stores.deployment.getState().deployment).toBeNull();
  expect(stores.checklists.getState().checklists).toEqual([]);
  expect(stores.parcels.getState().parcels).toEqual([]);
  expect(stores.tips.getState().bookmarkedTipIds).toEqual(new Set());
});

test('empties tables that it does not know, despite their foreign keys', async () => {
  const { application, database } = await createFixture();
  await database.runScript(`
    CREATE TABLE journals (id INTEGER PRIMARY KEY);
    CREATE TABLE entries (journal_id INTEGER REFERENCES journals);
    INSERT INTO journals VALUES (1);
    INSERT INTO entries VALUES (1);
  `);

  await eraseUserData(application);

  expect(await database.getRows('SELECT * FROM journals UNION SELECT * FROM entries')).toEqual([]);
});

test('keeps the cached content and calendar', async () => {
  const { application, stores, database } = await createFixture();
  const calendar = {
    events: [],
    sourceUrl: 'https://centre.example/a.ics',
    fetchedAt: new Date(0),
  };
  await stores.content.getState().refreshContent();
  await createCalendarRepository(database).saveCalendar(calendar);

  await eraseUserData(application);

  expect(stores.content.getState().content.version).toBe(1);
  expect(await createCalendarRepository(database).getCalendar()).toEqual(calendar);
});

test('deletes the photo', async () => {
  const { application, adapters } = await createFixture();
  await adapters.photos.savePhoto();

  await eraseUserData(application);

  expect(adapters.photos.storedFileNames).toEqual([]);
});

test('deletes saved PDFs', async () => {
  const { application, adapters, stores } = await createFixture();
  await stores.downloads.getState().downloadPdfs([PDF]);

  await eraseUserData(application);

  expect(adapters.pdfFiles.files.size).toBe(0);
});

test('cancels a download in progress', async () => {
  const { application, adapters, stores } = await createFixture();
  const resumeResponse = adapters.pdfFiles.pauseResponse(PDF.url);
  const download = stores.downloads.getState().downloadPdfs([PDF]);
  await flushPromises();

  await eraseUserData(application);
  resumeResponse();
  await download;

  expect(adapters.pdfFiles.requestedUrls).toEqual([PDF.url]);
  expect(adapters.pdfFiles.files.size).toBe(0);
});

test('discards pending undos', async () => {
  const { application, stores } = await createFixture();
  stores.toasts.getState().showToast('Checklist deleted', jest.fn());

  await eraseUserData(application);

  expect(stores.toasts.getState().toasts).toEqual([]);
});

test('clears the map cache', async () => {
  const { application, adapters } = await createFixture();
  const clearCache = jest.spyOn(adapters.officeMap, 'clearCache');

  await eraseUserData(application);

  expect(clearCache).toHaveBeenCalledTimes(1);
});

test('unregisters from notifications', async () => {
  const { application, adapters } = await createFixture();

  await eraseUserData(application);

  expect(adapters.pushService.calls).toEqual(['unregister']);
});

test('discards an undo created during the erasure', async () => {
  const { application, stores } = await createFixture();

  const erasure = eraseUserData(application);
  stores.toasts.getState().showToast('Checklist deleted', jest.fn());
  await erasure;

  expect(stores.toasts.getState().toasts).toEqual([]);
});

test('clears the web view cookies', async () => {
  const { application, adapters } = await createFixture();
  const clearAndroidCookies = jest.spyOn(adapters, 'clearAndroidCookies');

  await eraseUserData(application);

  expect(clearAndroidCookies).toHaveBeenCalledTimes(1);
});

test('schedules no reminder', async () => {
  const { application, adapters, stores } = await createFixture();
  await stores.profile.getState().updatePreferences({ pushEnabled: true });
  startReminderSync(application);
  await flushPromises();
  adapters.pushService.calls = [];

  await eraseUserData(application);
  await flushPromises();

  expect(adapters.pushService.calls).not.toContain('scheduleReminder');
});

test('completes when the write of pushEnabled fails', async () => {
  const { application, stores, database } = await createFixture();
  jest
    .spyOn(stores.profile.getState(), 'updatePreferences')
    .mockRejectedValueOnce(new Error('Injected failure'));

  await eraseUserData(application);

  expect(await database.getRows('SELECT * FROM device_profile')).toEqual([]);
});

describe('after a failure outside the database', () => {
  async function restartAfterFailure() {
    const { application, adapters, phone } = await createFixture();
    jest
      .spyOn(adapters.officeMap, 'clearCache')
      .mockRejectedValueOnce(new Error('Injected failure'));
    await expect(eraseUserData(application)).rejects.toThrow('Injected failure');
    return startApplication(phone);
  }

  test('the records are erased', async () => {
    const { stores } = await restartAfterFailure();

    expect(stores.deployment.getState().deployment).toBeNull();
  });

  test('the profile remains, so that Settings is reachable', async () => {
    const { stores } = await restartAfterFailure();

    expect(stores.profile.getState().preferences.isOnboarded).toBe(true);
  });

  test('a second erasure completes', async () => {
    const application = await restartAfterFailure();

    await eraseUserData(application);

    expect(application.stores.profile.getState().preferences.isOnboarded).toBe(false);
  });
});
