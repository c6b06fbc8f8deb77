import type { CampusMapData } from '@campus-ride/domain/campuses/schemas';
import { useLayoutEffect, useMemo } from 'react';
import { useTheme } from '../../theme/use-theme';
import type { CampusMapProps } from '../campus-map-props';
import { addCampusShapes } from './add-campus-shapes';
import { createCampusLayers } from './campus-layers';
import { createCampusSources } from './campus-sources';
import { useMap } from './map-context';

type CampusShapesProps = Pick<CampusMapProps, 'campus' | 'waypoints'> & { mapData: CampusMapData; isMasked: boolean };

export function CampusShapes({ campus, mapData, waypoints = [], isMasked }: CampusShapesProps): null {
  const map = useMap();
  const { colors } = useTheme();
  const sources = useMemo(() => createCampusSources(campus, mapData), [campus, mapData]);
  const layers = useMemo(() => createCampusLayers(colors, isMasked), [colors, isMasked]);

  useLayoutEffect(() => addCampusShapes(map, sources, layers, colors), [map, colors, sources, layers]);

  // A stop with a callout needs no label. MapLibre ignores a filter that equals the current one.
  useLayoutEffect(() => {
    const calloutNames = waypoints.flatMap(({ name }) => name ?? []);
    map.setFilter('stop-labels', ['!', ['in', ['get', 'name'], ['literal', calloutNames]]]);
  });

  return null;
}
