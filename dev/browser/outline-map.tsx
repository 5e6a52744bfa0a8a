import type { MouseEvent, ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { OfficeMarker } from '@/components/offices/office-marker';
import type { OfficeMapViewProps } from '@/types/office-map';

import { fitBounds, projectToViewport } from './map-projection';

// These stand in for the colours of the tiles, so they are no part of the app's palette.
const TILE_COLORS = {
  light: { water: '#cfe0e3', land: '#eeefe2', outline: '#b7c4b8', text: '#535e58' },
  dark: { water: '#0d1d24', land: '#2d3932', outline: '#55665d', text: '#aab5ae' },
};
const MARKER_RADIUS = 24;
const MIN_SCALE_FOR_CITY_NAMES = 0.14;

type OutlineMapProps = OfficeMapViewProps & { size: { width: number; height: number } };

/** Draws the markers on country outlines. It follows `bounds`, and has no pan or zoom gesture. */
export function OutlineMap({
  offices,
  selectedOfficeId,
  bounds,
  label,
  size,
  onSelectOffice,
}: OutlineMapProps): ReactElement {
  const colors = TILE_COLORS[useUniwind().theme === 'dark' ? 'dark' : 'light'];
  const transform = fitBounds(bounds, size);
  const markers = offices.map((office) => ({
    id: office.id,
    city: office.city,
    ...projectToViewport(office, transform),
  }));

  const selectedCity = offices.find(({ id }) => id === selectedOfficeId)?.city;
  const markersByCity = new Map(markers.map((marker) => [marker.city ?? '', marker]));

  function selectNearestMarker({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const [nearest] = markers
      .map(({ id, x, y }) => ({ id, distance: Math.hypot(left + x - clientX, top + y - clientY) }))
      .sort((first, second) => first.distance - second.distance);
    if (nearest && nearest.distance <= MARKER_RADIUS) onSelectOffice(nearest.id);
  }

  return (
    <div role="img" aria-label={label} className="absolute inset-0" onClick={selectNearestMarker}>
      <svg aria-hidden {...size} style={{ background: colors.water }}>
        <use
          href="/map-geography.svg#land"
          fill={colors.land}
          stroke={colors.outline}
          strokeWidth={0.6}
          strokeLinejoin="round"
          transform={`translate(${transform.offset.x} ${transform.offset.y}) scale(${transform.scale})`}
        />
        {transform.scale >= MIN_SCALE_FOR_CITY_NAMES &&
          [...markersByCity].map(([city, { x, y }]) => (
            <text
              key={city}
              x={x}
              y={y + (city === selectedCity ? 35 : 21)}
              textAnchor="middle"
              fontFamily="Figtree-Medium"
              fontSize={12}
              fill={colors.text}
              stroke={colors.land}
              strokeWidth={3}
              strokeLinejoin="round"
              paintOrder="stroke"
            >
              {city}
            </text>
          ))}
      </svg>
      {markers.map(({ id, x, y }) => (
        <div
          key={id}
          data-testid={`marker-${id}`}
          className="absolute cursor-pointer"
          style={{
            left: x - MARKER_RADIUS,
            top: y - MARKER_RADIUS,
            zIndex: id === selectedOfficeId ? 1 : 0,
          }}
        >
          <OfficeMarker isSelected={id === selectedOfficeId} />
        </div>
      ))}
    </div>
  );
}
