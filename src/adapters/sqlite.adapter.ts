import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '@/constants/storage';
import type { SqlConnection } from '@/types/sql';

export function openSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
