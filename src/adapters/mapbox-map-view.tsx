import { Camera, type LngLat, LogManager, Map, Marker } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useUniwind } from 'uniwind';

import { MapboxAttribution } from '@/components/offices/mapbox-attribution';
import { OfficeMarker } from '@/components/offices/office-marker';
import { sortByDistance } from '@/domain/offices/distance';
import type { OfficeMapViewProps } from '@/types/office-map';

import { buildMapStyle, isTileFailure } from './mapbox-tiles';

// Keeps the framed markers clear of the logo and of the attribution's touch targets.
const CAMERA_PADDING = { top: 40, right: 32, bottom: 56, left: 32 };
const CAMERA_DURATION_MS = 500;

function useTileErrors(onLoadError: () => void): void {
  useEffect(() => {
    LogManager.onLog(({ message }) => {
      const isFailure = isTileFailure(message);
      if (isFailure) onLoadError();
      // True suppresses the log entry, which names the tile and therefore the viewed area.
      return isFailure;
    });
    // LogManager holds one handler and cannot remove it.
    return () => LogManager.onLog(({ message }) => isTileFailure(message));
  }, [onLoadError]);
}

export function MapboxMapView({
  token,
  offices,
  selectedOfficeId,
  bounds,
  label,
  onSelectOffice,
  onLoadError,
}: OfficeMapViewProps & { token: string }): ReactElement {
  const theme = useUniwind().theme === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const viewState = { bounds, padding: CAMERA_PADDING };
  useTileErrors(onLoadError);

  // Where touch targets overlap, Android reports the first marker added, not the one under the tap.
  function selectNearestOffice([longitude, latitude]: LngLat): void {
    const [office] = sortByDistance(offices, { latitude, longitude });
    if (office) onSelectOffice(office.id);
  }

  return (
    <>
      <View accessible role="img" aria-label={label} className="flex-1">
        <Map
          mapStyle={buildMapStyle(token, theme)}
          // The default SurfaceView ignores the rounded corners of its parent.
          androidView="texture"
          attribution={false}
          logo={false}
          compass={false}
          touchRotate={false}
          touchPitch={false}
          onPress={() => Keyboard.dismiss()}
          onDidFailLoadingMap={onLoadError}
        >
          {/* At mount, iOS applies only `initialViewState`; later it applies only the other props. */}
          <Camera
            initialViewState={viewState}
            {...viewState}
            easing="ease"
            duration={isMotionReduced ? 0 : CAMERA_DURATION_MS}
          />
          {offices.map(({ id, latitude, longitude }) => (
            <Marker
              key={id}
              id={id}
              lngLat={[longitude, latitude]}
              style={{ zIndex: id === selectedOfficeId ? 1 : 0 }}
              onPress={({ nativeEvent }) => selectNearestOffice(nativeEvent.lngLat)}
            >
              <OfficeMarker isSelected={id === selectedOfficeId} />
            </Marker>
          ))}
        </Map>
      </View>
      <MapboxAttribution />
    </>
  );
}
