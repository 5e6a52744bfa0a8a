import { useEffect } from 'react';

import { assertCapability, assertOnline, type SimulatedDevice } from './simulated-device';

export async function probeFakeTiles(device: SimulatedDevice): Promise<void> {
  assertOnline(device);
  assertCapability(device, 'canLoadMapTiles');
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
