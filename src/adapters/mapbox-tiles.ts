import type { StyleSpecification } from '@maplibre/maplibre-react-native';

const STYLE_IDS = { light: 'streets-v12', dark: 'dark-v11' };
const TILE_SIZE = 512;
const PROBE_TIMEOUT_MS = 8000;

type MapTheme = keyof typeof STYLE_IDS;

function buildTileUrl(token: string, theme: MapTheme, tilePath: string): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[theme]}`;
  return `${styleUrl}/tiles/${TILE_SIZE}/${tilePath}@2x?access_token=${encodeURIComponent(token)}`;
}

/** MapLibre does not resolve `mapbox://` URLs, so the style is inline and its tiles are raster. */
export function buildMapStyle(token: string, theme: MapTheme): StyleSpecification {
  const tiles = [buildTileUrl(token, theme, '{z}/{x}/{y}')];
  return {
    version: 8,
    sources: { mapbox: { type: 'raster', tiles, tileSize: TILE_SIZE } },
    layers: [{ id: 'mapbox', type: 'raster', source: 'mapbox' }],
  };
}

/** Requests the tile of the whole world, which reveals no area. */
export async function probeTiles(token: string): Promise<void> {
  const response = await fetch(buildTileUrl(token, 'light', '0/0/0'), {
    credentials: 'omit',
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Tile 0/0/0 returned status ${response.status}`);
}

/** MapLibre counts a failed tile as loaded, and reports the failure only in a log `message`. */
export function isTileFailure(message: string): boolean {
  return message.includes('Failed to load tile');
}
