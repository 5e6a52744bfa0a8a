import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { OfficeMapAdapter, OfficeMapViewProps } from '@/types/office-map';

import { probeFakeTiles, useFakeTileErrors } from '../fakes/map-tiles.fake';
import type { SimulatedDevice } from '../fakes/simulated-device';
import { OutlineMap } from './outline-map';

export function createBrowserOfficeMap(device: SimulatedDevice): OfficeMapAdapter {
  function MapView(props: OfficeMapViewProps): ReactElement {
    const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
    useFakeTileErrors(device, props.onLoadError);

    return (
      <View className="flex-1" onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {width > 0 && <OutlineMap {...props} size={{ width, height }} />}
      </View>
    );
  }

  return { MapView, probeTiles: () => probeFakeTiles(device), clearCache: () => Promise.resolve() };
}
