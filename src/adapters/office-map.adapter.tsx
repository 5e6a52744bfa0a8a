import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { OfficeMapAdapter } from '@/types/office-map';

import { MapboxMapView } from './mapbox-map-view';
import { probeTiles } from './mapbox-tiles';

export function createOfficeMapAdapter(mapboxToken = ''): OfficeMapAdapter {
  return {
    MapView: mapboxToken ? (props) => <MapboxMapView {...props} token={mapboxToken} /> : null,
    probeTiles: () => probeTiles(mapboxToken),
    clearCache: () => OfflineManager.resetDatabase(),
  };
}
