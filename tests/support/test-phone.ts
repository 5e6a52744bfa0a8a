import { createFakeAdapters } from '@dev/fakes/create-fake-adapters';
import {
  createSimulatedDevice,
  type DeviceActivity,
  type DeviceSettings,
} from '@dev/fakes/simulated-device';
import { applyStorageLimit } from '@dev/fakes/storage-limit';
import { insertSampleData, type SampleDataOptions } from '@dev/sample-data/insert-sample-data';
import { millisecondsInHour } from 'date-fns/constants';

import { createApplication } from '@/bootstrap/create-application';
import { createI18n } from '@/bootstrap/create-i18n';
import { openDatabase } from '@/services/db/open-database';

import { FEED_URL } from './build-feed';
import { createSqlConnection } from './sql-connection';
import { TestDateTimePicker } from './test-date-time-picker';
import { createTestHttpClient } from './test-http-client';
import { createTestOfficeMap } from './test-office-map';
import { createTestPdfFiles } from './test-pdf-files';
import { createTestPhotos } from './test-photos';
import { TestBrowserView, TestPdfView } from './test-viewers';

export type TestPhoneOptions = SampleDataOptions & {
  /** Local time. */
  now?: string;
  /** Starts with an empty database, before onboarding. */
  isFreshInstall?: boolean;
  device?: Partial<DeviceSettings>;
  /** The document served at FEED_URL. Without one the build has no feed URL. */
  feed?: object;
};

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Returns a phone whose database, files and settings outlive each launch of the app. */
export async function createTestPhone({
  now = '2025-04-01T12:00',
  isFreshInstall = false,
  device: settings,
  feed,
  ...sampleData
}: TestPhoneOptions = {}) {
  const connection = await createSqlConnection();
  const database = await openDatabase(connection);
  if (!isFreshInstall) await insertSampleData(database, new Date(now), sampleData);

  const device = createSimulatedDevice({
    clockOffsetMs: Date.parse(now) - Date.now(),
    ...settings,
  });
  const httpClient = createTestHttpClient(device);
  if (feed) httpClient.setResponse(FEED_URL, JSON.stringify(feed));

  const adapters = {
    ...createFakeAdapters(device),
    feedUrl: feed ? FEED_URL : null,
    openSqlConnection: async () => applyStorageLimit(connection, device),
    httpClient,
    photos: createTestPhotos(device),
    officeMap: createTestOfficeMap(device),
    pdfFiles: createTestPdfFiles(device),
    DateTimePicker: TestDateTimePicker,
    PdfView: TestPdfView,
    BrowserView: TestBrowserView,
  };
  return { device, adapters, connection, database };
}

/** Runs the startup sequence without screens or background tasks, for tests of stores and services. */
export function startApplication(phone: TestPhone) {
  return createApplication(phone.adapters, createI18n('en'));
}

/** Moves the clock of `phone` by `hourCount`, and runs no timer. */
export function advanceClock(phone: TestPhone, hourCount: number) {
  phone.device.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + hourCount * millisecondsInHour,
  }));
}

/** Returns the details of what the app handed to the operating system, oldest first. */
export function listActivities(phone: TestPhone, kind: DeviceActivity['kind']) {
  return phone.device
    .getState()
    .activities.filter((activity) => activity.kind === kind)
    .map(({ detail }) => detail);
}
