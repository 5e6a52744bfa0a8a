import { buildMapStyle, isTileFailure, probeTiles } from './mapbox-tiles';

const STYLES_URL = 'https://api.mapbox.com/styles/v1/mapbox';

function mockTileResponse(status: number) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status }));
}

test.each([
  ['light', 'streets-v12'],
  ['dark', 'dark-v11'],
] as const)('builds the %s style from %s raster tiles', (theme, styleId) => {
  expect(buildMapStyle('pk.test', theme).sources.mapbox).toEqual({
    type: 'raster',
    tileSize: 512,
    tiles: [`${STYLES_URL}/${styleId}/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test`],
  });
});

test('probes the tile of the whole world', async () => {
  const fetchMock = mockTileResponse(200);

  await probeTiles('pk.test');

  expect(fetchMock).toHaveBeenLastCalledWith(
    `${STYLES_URL}/streets-v12/tiles/512/0/0/0@2x?access_token=pk.test`,
    expect.objectContaining({ signal: expect.any(AbortSignal) }),
  );
});

test('rejects the probe when the token is refused', async () => {
  mockTileResponse(401);

  await expect(probeTiles('pk.test')).rejects.toThrow('Tile 0/0/0 returned status 401');
});

test('recognizes the log message of a failed tile', () => {
  const message = 'Failed to load tile 5/10/11=>5 for source mapbox: HTTP status code 429';

  expect(isTileFailure(message)).toBe(true);
});

test('does not treat a cancelled request as a failed tile', () => {
  expect(isTileFailure('Request failed due to a permanent error: Canceled')).toBe(false);
});
