import type { NetworkAdapter } from '@/types/network';

import type { SimulatedDevice } from './simulated-device';

export function createFakeNetwork(device: SimulatedDevice): NetworkAdapter {
  return {
    subscribe(listener) {
      listener(device.getState().connectionType);
      return device.subscribe(({ connectionType }, previousState) => {
        if (connectionType !== previousState.connectionType) listener(connectionType);
      });
    },
  };
}
