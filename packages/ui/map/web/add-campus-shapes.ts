import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  Map as MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';
import type { Colors } from '../../theme/colors';
import { addStopImages } from './stop-images';

/** An invisible layer. The campus is inserted below it and routes above it, whichever loads first. */
const ROUTE_SEPARATOR_LAYER_ID = 'route-separator';

export const EMPTY_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [{ id: ROUTE_SEPARATOR_LAYER_ID, type: 'background', layout: { visibility: 'none' } }],
};

/** `map` must have been created with `EMPTY_STYLE`. Returns a function that removes what was added. */
export function addCampusShapes(
  map: MapLibreMap,
  sources: Record<string, GeoJSONSourceSpecification>,
  layers: LayerSpecification[],
  colors: Colors,
): () => void {
  const removeStopImages = addStopImages(map, colors);
  for (const [id, source] of Object.entries(sources)) map.addSource(id, source);
  for (const layer of layers) map.addLayer(layer, ROUTE_SEPARATOR_LAYER_ID);
  return (): void => {
    for (const { id } of layers) map.removeLayer(id);
    for (const id of Object.keys(sources)) map.removeSource(id);
    removeStopImages();
  };
}
