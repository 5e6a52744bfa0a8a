import type { LocationAdapter } from '@/types/location';

import type { SimulatedDevice } from './simulated-device';

export function createFakeLocation(device: SimulatedDevice): LocationAdapter {
  return {
    hasServicesEnabled: async () => device.getState().locationResult !== 'servicesOff',
    async requestPermission() {
      const { locationResult } = device.getState();
      return locationResult === 'denied' || locationResult === 'blocked'
        ? locationResult
        : 'granted';
    },
    getLastKnownPosition: async () => null,
    getCurrentPosition: () =>
      new Promise((resolve) => {
        const { locationResult, position } = device.getState();
        if (locationResult !== 'timeout') resolve({ ...position });
      }),
  };
}
