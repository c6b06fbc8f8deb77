import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { EMPTY_STYLE } from '@campus-ride/ui/map/web/add-campus-shapes';
import { ZOOM_RANGE } from '@campus-ride/ui/map/web/campus-layers';
import { Map as MapLibreMap, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { createBounds } from './create-bounds';

const FIT_OPTIONS = { padding: 40, maxZoom: 16 };

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement, label: string, fitPoints: Coordinates[]): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: EMPTY_STYLE,
    ...ZOOM_RANGE,
    bounds: createBounds(fitPoints),
    fitBoundsOptions: FIT_OPTIONS,
    locale: { 'Map.Title': label },
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map.addControl(new NavigationControl({ showCompass: false }), 'bottom-right');
}

/**
 * Creates a map that shows `fitPoints`, and returns it once it has loaded. Components add their layers in layout
 * effects, which React cleans up before this hook's passive effect destroys the map.
 */
export function useMapLibre(
  containerRef: RefObject<HTMLElement | null>,
  label: string,
  fitPoints: Coordinates[],
): MapLibreMap | null {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const createInitialMap = useEffectEvent((container: HTMLElement) => createMap(container, label, fitPoints));

  useEffect(() => {
    if (!containerRef.current) return;

    const map = createInitialMap(containerRef.current);
    map.on('load', () => setLoadedMap(map));
    return (): void => map.remove();
  }, [containerRef]);

  return loadedMap;
}
