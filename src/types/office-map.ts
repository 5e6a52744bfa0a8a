import type { ComponentType } from 'react';

import type { Office } from '@/domain/content/item-schemas';
import type { MapBounds } from '@/domain/offices/map-bounds';

export type OfficeMapViewProps = {
  offices: readonly Office[];
  selectedOfficeId: string | undefined;
  /** The camera moves only when these values change. */
  bounds: MapBounds;
  /** The accessible name. Screen readers get the map as one image, and use the list to select. */
  label: string;
  onSelectOffice: (officeId: string) => void;
  /** Called when the style or a tile fails to load. */
  onLoadError: () => void;
};

export type OfficeMapAdapter = {
  /** Fills its parent. Null in a build without a Mapbox token. */
  MapView: ComponentType<OfficeMapViewProps> | null;
  /** Requests one tile, and rejects when it does not load. */
  probeTiles: () => Promise<void>;
  /** Deletes the cached tiles, which reveal the areas that the user has viewed. */
  clearCache: () => Promise<void>;
};
