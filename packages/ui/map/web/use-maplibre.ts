import { getVersion, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { PlatformMapProps } from '../platform-map-props';
import { EMPTY_STYLE } from './add-campus-shapes';
import { ZOOM_RANGE } from './campus-layers';

// copy-maplibre-worker.mjs puts the worker in public/. Expo's development server ignores the app's base path.
const BASE_PATH = __DEV__ ? '' : (process.env.EXPO_BASE_URL ?? '');
setWorkerUrl(`${BASE_PATH}/maplibre-gl-worker.mjs?v=${getVersion()}`);

function createMap(container: HTMLElement, { camera, padding }: PlatformMapProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: EMPTY_STYLE,
    ...ZOOM_RANGE,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map.jumpTo({ ...camera, padding });
}

/**
 * Creates a map in the container, and returns it once it has loaded. Components add their layers in layout
 * effects, which React cleans up before this hook's passive effect destroys the map.
 */
export function useMapLibre(containerRef: RefObject<HTMLElement | null>, props: PlatformMapProps): MapLibreMap | null {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const createInitialMap = useEffectEvent((container: HTMLElement) => createMap(container, props));
  const handleError = useEffectEvent(props.onError);
  const handleMoveStart = useEffectEvent((isGesture: boolean) => {
    if (isGesture) props.onGesture();
    props.pin?.onMoveStart();
  });
  const handleMoveEnd = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter().wrap();
    props.pin?.onMoveEnd({ lat, lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;

    const map = createInitialMap(containerRef.current);
    map.on('load', () => setLoadedMap(map));
    map.on('error', ({ error }) => handleError(error));
    map.on('webglcontextlost', () => handleError(new Error('the map lost its WebGL context')));
    map.on('movestart', ({ originalEvent }) => handleMoveStart(originalEvent !== undefined));
    map.on('moveend', () => handleMoveEnd(map));
    return (): void => map.remove();
  }, [containerRef]);

  return loadedMap;
}
