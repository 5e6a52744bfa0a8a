import { millisecondsInDay } from 'date-fns/constants';

/** A `fetchedAt` in the future means that the clock moved backwards, so its age is unknown. */
export function isStale(fetchedAt: Date | null, now: Date): boolean {
  if (!fetchedAt) return true;
  const ageMs = now.getTime() - fetchedAt.getTime();
  return ageMs < 0 || ageMs > millisecondsInDay;
}
