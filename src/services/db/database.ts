import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '@/types/sql';

export type SqlExecutor = {
  /** Runs one statement. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Runs several statements, without parameters. */
  runScript: (sql: string) => Promise<void>;
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type Database = SqlExecutor & {
  /** `task` must use its `transaction` parameter: a call on the database would deadlock. */
  runTransaction: (task: (transaction: SqlExecutor) => Promise<void>) => Promise<void>;
};

/** Serializes access to `connection`, on which any query would join an open transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    runScript: (sql) => connection.execAsync(sql),
    getRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  return {
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => executor.runStatement(sql, parameters)),
    runScript: (sql) => mutex.runExclusive(() => executor.runScript(sql)),
    getRows: (sql, parameters) => mutex.runExclusive(() => executor.getRows(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(() => connection.withTransactionAsync(() => task(executor))),
  };
}
