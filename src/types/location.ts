import type { Coordinates } from '@/domain/offices/distance';

export type LocationAdapter = {
  hasServicesEnabled: () => Promise<boolean>;
  /** `blocked` is a denial that only the system settings can change. */
  requestPermission: () => Promise<'granted' | 'denied' | 'blocked'>;
  /** Resolves to null when the system has no position newer than `maxAgeMs`. */
  getLastKnownPosition: (maxAgeMs: number) => Promise<Coordinates | null>;
  /** Has no timeout, and may never settle. */
  getCurrentPosition: () => Promise<Coordinates>;
};
