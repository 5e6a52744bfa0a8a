import type { Coordinates } from '@/domain/offices/distance';
import type { MapBounds } from '@/domain/offices/map-bounds';

// One unit is about 400 m in southern Canada, so whole numbers are precise enough for a coastline.
const WORLD_SIZE = 65_536;
const VIEWPORT_PADDING = 40;
// At a larger scale the outlines look angular.
const MAX_SCALE = 0.7;

type Point = { x: number; y: number };

/** Maps a world point to the viewport: `point * scale + offset`. */
type ViewportTransform = { scale: number; offset: Point };

/** Returns the Web Mercator point of `coordinates`, in world units. */
export function projectCoordinates({ latitude, longitude }: Coordinates): Point {
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return {
    x: (longitude / 360 + 0.5) * WORLD_SIZE,
    y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE,
  };
}

export function fitBounds(
  [west, south, east, north]: MapBounds,
  { width, height }: { width: number; height: number },
): ViewportTransform {
  const min = projectCoordinates({ latitude: north, longitude: west });
  const max = projectCoordinates({ latitude: south, longitude: east });
  const scale = Math.min(
    (width - 2 * VIEWPORT_PADDING) / (max.x - min.x),
    (height - 2 * VIEWPORT_PADDING) / (max.y - min.y),
    MAX_SCALE,
  );
  return {
    scale,
    offset: { x: (width - (min.x + max.x) * scale) / 2, y: (height - (min.y + max.y) * scale) / 2 },
  };
}

export function projectToViewport(
  coordinates: Coordinates,
  { scale, offset }: ViewportTransform,
): Point {
  const { x, y } = projectCoordinates(coordinates);
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}
