import type { GeoJSONSource } from 'maplibre-gl';
import { useId, useLayoutEffect } from 'react';
import { useTheme } from '../../theme/use-theme';
import { ROUTE_WIDTH } from '../map-metrics';
import type { RouteLineProps } from '../platform-map-props';
import { convertToLineString } from './campus-sources';
import { addLabelObstacles } from './label-obstacles';
import { useMap } from './map-context';

// In line widths. With round caps, a dash of no length is a dot.
const DOT_PATTERN = [0, 2];

const OBSTACLE_SIZE = { width: 1, height: 1 };
const OBSTACLE_LAYOUT = { 'symbol-placement': 'line', 'symbol-spacing': 12 } as const;

export function RouteLine({ path, isDotted }: RouteLineProps): null {
  const map = useMap();
  const id = useId();
  const { colors } = useTheme();

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({
      id,
      source: id,
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-width': ROUTE_WIDTH },
    });
    const removeObstacles = addLabelObstacles(map, id, OBSTACLE_SIZE, OBSTACLE_LAYOUT);
    return (): void => {
      removeObstacles();
      map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);

  useLayoutEffect(() => {
    map.setPaintProperty(id, 'line-color', isDotted ? colors.text : colors.mapRoute);
    map.setPaintProperty(id, 'line-dasharray', isDotted ? DOT_PATTERN : undefined);
  }, [map, id, colors, isDotted]);

  useLayoutEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(convertToLineString(path));
  }, [map, id, path]);

  return null;
}
