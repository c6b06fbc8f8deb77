import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline, encodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { GeoJSONSource, Map as MapLibreMap, SymbolLayerSpecification } from 'maplibre-gl';
import { useId, useLayoutEffect } from 'react';
import type { ScreenPoint, Size } from '../camera/projection';
import { CALLOUT_BOX } from '../markers/calculate-callout-anchor';
import { convertToLineString } from './campus-sources';
import { useMap } from './map-context';

// Smaller than a marker, because each label adds its own padding.
const MARKER_OBSTACLE_SIZE = { width: 12, height: 12 };

/**
 * MapLibre hides a label that collides with a symbol, but ignores lines and DOM markers. This adds transparent symbols
 * of `size` on the features of `sourceId`, and returns a function that removes them.
 */
export function addLabelObstacles(
  map: MapLibreMap,
  sourceId: string,
  size: Size,
  layout: SymbolLayerSpecification['layout'],
): () => void {
  const id = `${sourceId}-label-obstacles`;
  map.addImage(id, new ImageData(size.width, size.height));
  map.addLayer({
    id,
    source: sourceId,
    type: 'symbol',
    layout: { 'icon-image': id, 'icon-allow-overlap': true, 'icon-padding': 0, ...layout },
  });
  return (): void => map.removeLayer(id).removeImage(id);
}

/** Hides the labels that a callout would partly cover. */
export function CalloutObstacle({ position, anchor }: { position: Coordinates; anchor: ScreenPoint }): null {
  const map = useMap();
  const id = useId();
  const { lat, lng } = position;
  const { width, nearOffset, farOffset } = CALLOUT_BOX;
  const height = farOffset - nearOffset;
  const offsetX = (0.5 - anchor.x) * width;
  const offsetY = (0.5 - anchor.y) * (nearOffset + farOffset);

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'Point', coordinates: [lng, lat] } });
    const removeObstacles = addLabelObstacles(map, id, { width, height }, { 'icon-offset': [offsetX, offsetY] });
    return (): void => {
      removeObstacles();
      map.removeSource(id);
    };
  }, [map, id, lat, lng, width, height, offsetX, offsetY]);

  return null;
}

/** Hides the labels that a marker at one of `positions` would partly cover. */
export function MarkerObstacles({ positions }: { positions: readonly Coordinates[] }): null {
  const map = useMap();
  const id = useId();
  // A string, so that the source is updated only when a position changes.
  const encodedPositions = encodePolyline(positions);

  useLayoutEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    const removeObstacles = addLabelObstacles(map, id, MARKER_OBSTACLE_SIZE, {});
    return (): void => {
      removeObstacles();
      map.removeSource(id);
    };
  }, [map, id]);

  useLayoutEffect(() => {
    const { coordinates } = convertToLineString(decodePolyline(encodedPositions));
    void map.getSource<GeoJSONSource>(id)?.setData({ type: 'MultiPoint', coordinates });
  }, [map, id, encodedPositions]);

  return null;
}
