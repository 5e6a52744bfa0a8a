import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/types/sql';

export type TestSqlConnection = SqlConnection & { exportBytes: () => Uint8Array };

/** Opens an in-memory SQLite database, empty or from the file contents `bytes`. */
export async function createSqlConnection(bytes?: Uint8Array): Promise<TestSqlConnection> {
  const database = new (await initSqlJs()).Database(bytes);

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row),
        () => undefined,
      );
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    exportBytes: () => database.export(),
  };
}
