import { openSqlConnection } from '@/adapters/sqlite.adapter';
import { openDatabase } from '@/services/db/open-database';
import type { SqlConnection } from '@/types/sql';

import { insertSampleData, type SampleDataOptions } from '../sample-data/insert-sample-data';
import { SAMPLE_DATA_STORAGE_KEY } from './storage-keys';

export function reloadWithSampleData(options: SampleDataOptions): void {
  localStorage.setItem(SAMPLE_DATA_STORAGE_KEY, JSON.stringify(options));
  window.location.assign('/');
}

/** Opens the real expo-sqlite database and inserts the sample data that was requested, if any. */
export async function openBrowserDatabase(now: Date): Promise<SqlConnection> {
  const connection = await openSqlConnection();
  const requestedOptions = localStorage.getItem(SAMPLE_DATA_STORAGE_KEY);
  if (requestedOptions) {
    localStorage.removeItem(SAMPLE_DATA_STORAGE_KEY);
    await insertSampleData(await openDatabase(connection), now, JSON.parse(requestedOptions));
  }
  return connection;
}
