import type { SqlConnection } from '@/types/sql';

import { assertStorageAvailable, type SimulatedDevice } from './simulated-device';

const SLOW_WRITE_DELAY_MS = 3000;

async function waitForStorage(device: SimulatedDevice): Promise<void> {
  assertStorageAvailable(device);
  if (device.getState().isStorageSlow)
    await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DELAY_MS));
}

/** Returns `connection` with writes that obey `isStorageFull` and `isStorageSlow` of `device`. */
export function applyStorageLimit(
  connection: SqlConnection,
  device: SimulatedDevice,
): SqlConnection {
  return {
    async execAsync(sql) {
      await waitForStorage(device);
      return connection.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      await waitForStorage(device);
      return connection.runAsync(sql, parameters);
    },
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
  };
}
