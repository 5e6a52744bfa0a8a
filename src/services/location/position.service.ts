import type { Coordinates } from '@/domain/offices/distance';
import { logError } from '@/lib/logger';
import type { LocationAdapter } from '@/types/location';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 10_000;

export type PositionFailure = 'denied' | 'blocked' | 'servicesOff' | 'unavailable';

type PositionResult = { status: 'success'; position: Coordinates } | { status: PositionFailure };

function getPositionWithTimeout(location: LocationAdapter): Promise<Coordinates | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getCurrentPosition()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Asks for permission and reads one position. Never rejects. */
export async function readPosition(location: LocationAdapter): Promise<PositionResult> {
  try {
    if (!(await location.hasServicesEnabled())) return { status: 'servicesOff' };

    const permission = await location.requestPermission();
    if (permission !== 'granted') return { status: permission };

    const position =
      (await location.getLastKnownPosition(MAX_POSITION_AGE_MS)) ??
      (await getPositionWithTimeout(location));
    return position ? { status: 'success', position } : { status: 'unavailable' };
  } catch (error) {
    logError('readPosition failed', error);
    return { status: 'unavailable' };
  }
}
