import type { SqlConnection } from '@/types/sql';

import { createDatabase, type Database } from './database';
import { CREATE_CORE_TABLES } from './migrations/001-core';
import { CREATE_CHECKLIST_TABLES } from './migrations/002-checklists';
import { CREATE_PARCEL_TABLE } from './migrations/003-parcels';
import { CREATE_CONTACT_DRAFT_TABLE } from './migrations/004-contact-draft';
import { CREATE_DOWNLOAD_TABLE } from './migrations/005-downloads';
import { CREATE_CALENDAR_TABLE } from './migrations/006-calendar';

/** Append only: `PRAGMA user_version` is the number of entries that a database has applied. */
const MIGRATIONS = [
  CREATE_CORE_TABLES,
  CREATE_CHECKLIST_TABLES,
  CREATE_PARCEL_TABLE,
  CREATE_CONTACT_DRAFT_TABLE,
  CREATE_DOWNLOAD_TABLE,
  CREATE_CALENDAR_TABLE,
];

/** Applies each pending migration in its own transaction, so that a failure changes no data. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  await database.runScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );

  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `user_version ${appliedCount} exceeds the migration count (${migrations.length})`,
    );
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(migration);
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return database;
}
