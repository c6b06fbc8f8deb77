import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { durationMs } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { MapOverlays } from '../markers/map-overlays';
import type { MapPrimitives, PlatformMapProps } from '../platform-map-props';
import { CampusShapes } from './campus-shapes';
import { MarkerObstacles } from './label-obstacles';
import { MapContext } from './map-context';
import { CarMarker, SearchPulse, ViewMarker } from './markers';
import { RouteLine } from './route-line';
import { useIsMapIdle } from './use-is-map-idle';
import { useMapLibre } from './use-maplibre';

const PRIMITIVES: MapPrimitives = { ViewMarker, CarMarker, RouteLine, SearchPulse };

// `isolation` keeps the markers' z-indexes from lifting them above the sheet.
const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

/** MapLibre, drawing only the imported campus, so the web apps need no tile service. */
export function WebMap(props: PlatformMapProps): ReactElement {
  const { campus, mapData, camera, isFollowing, waypoints, cars = [], userPosition, pin } = props;
  const { top, right, bottom, left } = props.padding;
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMapLibre(containerRef, props);
  const isIdle = useIsMapIdle(map) && mapData !== undefined;
  const hasPin = pin !== undefined;

  // The pin is drawn at the centre of the padded area, so the map must keep that centre even when not following.
  useEffect(() => {
    if (hasPin) map?.setPadding({ top, right, bottom, left });
  }, [map, hasPin, top, right, bottom, left]);

  useEffect(() => {
    const padding = { top, right, bottom, left };
    // MapLibre skips the animation under reduced motion.
    if (isFollowing) map?.easeTo({ ...camera, padding, duration: durationMs.camera });
  }, [map, isFollowing, camera, top, right, bottom, left]);

  return (
    <>
      <div
        ref={containerRef}
        data-map-status={isIdle ? 'idle' : 'busy'}
        style={{ ...CONTAINER_STYLE, backgroundColor: colors.mapLand }}
      />
      {map && (
        <MapContext value={map}>
          {mapData && <CampusShapes campus={campus} mapData={mapData} waypoints={waypoints} isMasked={hasPin} />}
          <MapOverlays {...props} primitives={PRIMITIVES} />
          <MarkerObstacles positions={userPosition && !hasPin ? [...cars, userPosition] : cars} />
        </MapContext>
      )}
    </>
  );
}
