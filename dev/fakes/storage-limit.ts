import type { SqlConnection } from '@/types/sql';

import { assertStorageAvailable, type SimulatedDevice } from './simulated-device';

/** Returns `connection` with writes that fail while the storage of `device` is full. */
export function applyStorageLimit(
  connection: SqlConnection,
  device: SimulatedDevice,
): SqlConnection {
  return {
    async execAsync(sql) {
      assertStorageAvailable(device);
      return connection.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      assertStorageAvailable(device);
      return connection.runAsync(sql, parameters);
    },
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
  };
}
