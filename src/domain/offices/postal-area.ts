import postalAreaCentres from '@assets/postal-areas.json';

import type { Coordinates } from './distance';

const AREA_CODE_LENGTH = 3;

type PostalArea = { prefix: string; centre: Coordinates };

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Locates the normalized `postalPrefix` by its forward sortation area. An incomplete or unknown area
 * gets the mean centre of the areas that share its longest known prefix, or null when none does.
 */
export function findPostalArea(postalPrefix: string): PostalArea | null {
  const prefix = postalPrefix.slice(0, AREA_CODE_LENGTH);
  if (prefix === '') return null;

  const centres = Object.entries(postalAreaCentres)
    .filter(([areaCode]) => areaCode.startsWith(prefix))
    .map(([, centre]) => centre);
  if (centres.length === 0) return findPostalArea(prefix.slice(0, -1));

  return {
    prefix,
    centre: {
      latitude: computeMean(centres.flatMap(([latitude]) => latitude ?? [])),
      longitude: computeMean(centres.flatMap(([, longitude]) => longitude ?? [])),
    },
  };
}
