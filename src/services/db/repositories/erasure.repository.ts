import type { Database } from '../database';

/** Every other table counts as user data, so that a new table is erased by default. */
const PUBLIC_CONTENT_TABLES = ['content_feed', 'calendar_feed'];
const PROFILE_TABLE = 'device_profile';

type ErasureRepository = {
  eraseAllExceptProfile: () => Promise<void>;
  eraseAll: () => Promise<void>;
};

export function createErasureRepository(database: Database): ErasureRepository {
  async function eraseTables(retainedTables: readonly string[]): Promise<void> {
    await database.runTransaction(async (transaction) => {
      const tables = await transaction.getRows<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
      );
      // A parent table can precede its children in `tables`.
      await transaction.runScript('PRAGMA defer_foreign_keys = ON');
      for (const { name } of tables) {
        if (!retainedTables.includes(name)) await transaction.runStatement(`DELETE FROM "${name}"`);
      }
    });
    // Deleted text stays in the write-ahead log until the log is truncated.
    await database.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
  }

  return {
    eraseAllExceptProfile: () => eraseTables([...PUBLIC_CONTENT_TABLES, PROFILE_TABLE]),
    eraseAll: () => eraseTables(PUBLIC_CONTENT_TABLES),
  };
}
