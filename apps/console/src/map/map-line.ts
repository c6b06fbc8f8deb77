import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { ROUTE_WIDTH } from '@campus-ride/ui/map/map-metrics';
import { convertToLineString } from '@campus-ride/ui/map/web/campus-sources';
import { useMap } from '@campus-ride/ui/map/web/map-context';
import type { ColorName } from '@campus-ride/ui/theme/colors';
import type { GeoJSONSource } from 'maplibre-gl';
import { useId, useLayoutEffect } from 'react';
import { useColors } from './use-colors';

interface MapLineProps {
  path: readonly Coordinates[];
  color?: ColorName;
  width?: number;
}

export function MapLine({ path, color = 'primary', width = ROUTE_WIDTH }: MapLineProps): null {
  const map = useMap();
  const id = useId();
  const lineColor = useColors()[color];

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({ id, source: id, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } });
    return (): void => void map.removeLayer(id).removeSource(id);
  }, [map, id]);

  useLayoutEffect(() => {
    map.setPaintProperty(id, 'line-color', lineColor).setPaintProperty(id, 'line-width', width);
  }, [map, id, lineColor, width]);

  useLayoutEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(convertToLineString(path));
  }, [map, id, path]);

  return null;
}
