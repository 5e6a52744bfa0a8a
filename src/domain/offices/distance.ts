const EARTH_RADIUS_KM = 6371;

export type Coordinates = { latitude: number; longitude: number };

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(toRadians(destination.latitude - origin.latitude) / 2) ** 2 +
    Math.cos(toRadians(origin.latitude)) *
      Math.cos(toRadians(destination.latitude)) *
      Math.sin(toRadians(destination.longitude - origin.longitude) / 2) ** 2;
  // For antipodal points, rounding can put `haversine` above 1, outside the domain of asin.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceKm: computeDistanceKm(origin, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ point }) => point);
}
