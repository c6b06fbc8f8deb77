import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Map as MapLibreMap, SymbolLayerSpecification } from 'maplibre-gl';
import { useId, useLayoutEffect } from 'react';
import type { ScreenPoint, Size } from '../camera/projection';
import { CALLOUT_BOX } from '../markers/calculate-callout-anchor';
import { useMap } from './map-context';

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
