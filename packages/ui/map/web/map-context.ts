import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);

/** The enclosing map, whose style has loaded. */
export function useMap(): MapLibreMap {
  const map = use(MapContext);
  if (!map) throw new Error('useMap must be called inside MapContext');
  return map;
}
