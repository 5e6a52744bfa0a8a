import { useEffect } from 'react';

import { assertOnline, type SimulatedDevice } from './simulated-device';

export async function probeFakeTiles(device: SimulatedDevice): Promise<void> {
  assertOnline(device);
  if (!device.getState().canLoadMapTiles)
    throw new Error('Simulated failure: canLoadMapTiles is false');
}

/** Calls `onLoadError` when `canLoadMapTiles` becomes false while a map is mounted. */
export function useFakeTileErrors(device: SimulatedDevice, onLoadError: () => void): void {
  useEffect(
    () =>
      device.subscribe(({ canLoadMapTiles }) => {
        if (!canLoadMapTiles) onLoadError();
      }),
    [device, onLoadError],
  );
}
