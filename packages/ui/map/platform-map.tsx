import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type GestureResponderEvent } from 'react-native';
import MapView, { type Details, type MapViewProps, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { durationMs } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { calculateZoom } from './camera/projection';
import { MapOverlays } from './markers/map-overlays';
import { CampusShapes } from './native/campus-shapes';
import { CarMarker } from './native/car-marker';
import { convertToRegion } from './native/lat-lng';
import { RoadRevisionContext, RouteLine } from './native/route-line';
import { SearchPulse } from './native/search-pulse';
import { selectLabelledStops } from './native/select-labelled-stops';
import { createGoogleMapStyle } from './native/shape-styles';
import { StopLabel } from './native/stop-label';
import { ViewMarker } from './native/view-marker';
import type { MapPrimitives, PlatformMapProps } from './platform-map-props';

const PRIMITIVES: MapPrimitives = { ViewMarker, CarMarker, RouteLine, SearchPulse };

// North stays up, because car headings and callout anchors are calculated for that orientation.
const FIXED_MAP_PROPS: MapViewProps = {
  mapType: Platform.OS === 'ios' ? 'mutedStandard' : 'standard',
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsIndoors: false,
  showsPointsOfInterests: false,
};

/** Rounds to half levels, so that most camera moves redraw no road or label. */
function roundZoom(zoom: number): number {
  return Math.round(zoom * 2) / 2;
}

/** Apple Maps on iOS and Google Maps on Android. */
export function PlatformMap(props: PlatformMapProps): ReactElement | null {
  const { campus, mapData, padding, camera, isFollowing, visibleSize, waypoints = [], pin, onGesture, onError } = props;
  const { width, height } = visibleSize;
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [restoreCount, setRestoreCount] = useState(0);
  const [initialRegion] = useState(() => convertToRegion(camera, visibleSize));
  const [zoom, setZoom] = useState(roundZoom(camera.zoom));
  const googleMapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);

  useEffect(() => {
    if (!isReady || !isFollowing) return undefined;
    const region = convertToRegion(camera, { width, height });
    // Within a frame, Android runs view commands before it applies props, and a new `mapPadding` cancels the animation.
    const frameId = requestAnimationFrame(() =>
      mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : durationMs.camera),
    );
    return (): void => cancelAnimationFrame(frameId);
  }, [isReady, restoreCount, isFollowing, camera, width, height, isMotionReduced]);

  // When a screen is uncovered, Android recreates its map with the camera that it saved and each shape's first props.
  function handleMapReady(): void {
    if (isReady) setRestoreCount(restoreCount + 1);
    setIsReady(true);
  }

  // Apple Maps never sets `isGesture`, so a pinch is recognised by its second finger.
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length > 1) onGesture();
  }

  function handleMoveStart(_region: Region, { isGesture }: Details): void {
    if (isGesture) onGesture();
    // Apple Maps reports the end of a move only once it is ready.
    if (isReady) pin?.onMoveStart();
  }

  function handleMoveEnd(region: Region): void {
    setZoom(roundZoom(calculateZoom(region.longitudeDelta, width)));
    if (!pin) return;

    // Apple Maps adds the safe area to `mapPadding`, so the region's centre is not exactly under the pin.
    mapRef.current
      ?.coordinateForPoint({ x: padding.left + width / 2, y: padding.top + height / 2 })
      .then(({ latitude, longitude }) => pin.onMoveEnd({ lat: latitude, lng: longitude }))
      .catch(onError);
  }

  // An Android map that is detached before it is ready never draws its children, so it mounts again when uncovered.
  if (Platform.OS === 'android' && props.isCovered && !isReady) return null;
  return (
    <RoadRevisionContext value={[mapData?.version, zoom, isDark].join()}>
      <MapView
        {...FIXED_MAP_PROPS}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={padding}
        customMapStyle={googleMapStyle}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        onMapReady={handleMapReady}
        onPanDrag={onGesture}
        onDoublePress={onGesture}
        onTouchStart={handleTouchStart}
        onRegionChangeStart={handleMoveStart}
        onRegionChangeComplete={handleMoveEnd}
      >
        <Fragment key={restoreCount}>
          {mapData && (
            <CampusShapes boundary={campus.boundary} mapData={mapData} zoom={zoom} isMasked={pin !== undefined} />
          )}
          {selectLabelledStops(campus.stops, waypoints, zoom).map((stop) => (
            <StopLabel key={stop.id} stop={stop} />
          ))}
          <MapOverlays {...props} primitives={PRIMITIVES} />
        </Fragment>
      </MapView>
    </RoadRevisionContext>
  );
}
