import { probeFakeTiles, useFakeTileErrors } from '@dev/fakes/map-tiles.fake';
import type { SimulatedDevice } from '@dev/fakes/simulated-device';
import { createElement } from 'react';

import type { OfficeMapAdapter, OfficeMapViewProps } from '@/types/office-map';

/** Its view is a host element that carries the map's props, for tests to read and fire. */
export function createTestOfficeMap(device: SimulatedDevice): OfficeMapAdapter {
  function MapView(props: OfficeMapViewProps) {
    useFakeTileErrors(device, props.onLoadError);
    return createElement('OfficeMap', { testID: 'office-map', ...props });
  }

  return { MapView, probeTiles: () => probeFakeTiles(device), clearCache: () => Promise.resolve() };
}
