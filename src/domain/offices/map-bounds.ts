import { type Coordinates, sortByDistance } from './distance';

const FRAMED_OFFICE_COUNT = 5;
// About 30 km, so that the camera does not zoom to street level on a single office.
const MIN_SPAN_DEGREES = 0.3;

export type MapBounds = [west: number, south: number, east: number, north: number];

function computeRange(degrees: readonly number[]): [min: number, max: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/**
 * Frames `selectedOffice` with its nearest neighbours, or else all of `offices`, which must not be
 * empty. The user's position is no input, because tile requests reveal the framed area.
 */
export function computeMapBounds(
  offices: readonly Coordinates[],
  selectedOffice?: Coordinates,
): MapBounds {
  const framedOffices = selectedOffice
    ? sortByDistance(offices, selectedOffice).slice(0, FRAMED_OFFICE_COUNT)
    : offices;
  const [west, east] = computeRange(framedOffices.map(({ longitude }) => longitude));
  const [south, north] = computeRange(framedOffices.map(({ latitude }) => latitude));
  // MapLibre throws on a latitude beyond a pole.
  return [west, Math.max(south, -90), east, Math.min(north, 90)];
}
