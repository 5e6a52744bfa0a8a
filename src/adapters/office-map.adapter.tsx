import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { OfficeMapAdapter } from '@/types/office-map';

export function createOfficeMapAdapter(_mapboxToken: string | undefined): OfficeMapAdapter {
  return { clearCache: () => OfflineManager.resetDatabase() };
}
