import type { Campus, CampusMapData } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { addCampusShapes } from '@campus-ride/ui/map/web/add-campus-shapes';
import { createCampusLayers } from '@campus-ride/ui/map/web/campus-layers';
import { createCampusSources } from '@campus-ride/ui/map/web/campus-sources';
import { MapContext } from '@campus-ride/ui/map/web/map-context';
import { useIsMapIdle } from '@campus-ride/ui/map/web/use-is-map-idle';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import classes from './map.module.css';
import { useColors } from './use-colors';
import { useMapLibre } from './use-maplibre';

const LABEL_FONTS = ['Inter Variable'];

export interface MapContentProps {
  /** The map's accessible name. */
  label: string;
  /** The points in view at first. The default is the campus's stops. */
  fitPoints?: Coordinates[];
  onClick?: (position: Coordinates) => void;
  /** `MapMarker`s and `MapLine`s, or any component that calls `useMap`. */
  children?: ReactNode;
}

export function MapCanvas(props: MapContentProps & { campus: Campus; mapData: CampusMapData }): ReactElement {
  const { campus, mapData, label, fitPoints = [], onClick, children } = props;
  const colors = useColors();
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMapLibre(containerRef, label, fitPoints.length > 0 ? fitPoints : campus.stops);
  const isIdle = useIsMapIdle(map);
  const handleClick = useEffectEvent(({ lat, lng }: Coordinates) => onClick?.({ lat, lng }));

  useLayoutEffect(() => {
    if (!map) return;
    const layers = createCampusLayers(colors, false, LABEL_FONTS);
    return addCampusShapes(map, createCampusSources(campus, mapData), layers, colors);
  }, [map, campus, mapData, colors]);

  useEffect(() => {
    const subscription = map?.on('click', ({ lngLat }) => handleClick(lngLat.wrap()));
    return (): void => subscription?.unsubscribe();
  }, [map]);

  return (
    <>
      <div ref={containerRef} data-map-status={isIdle ? 'idle' : 'busy'} className={classes.canvas} />
      <span className={classes.attribution}>© OpenStreetMap</span>
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}
