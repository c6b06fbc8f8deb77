import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useMap } from '@campus-ride/ui/map/web/map-context';
import { LngLatBounds } from 'maplibre-gl';
import { useEffect } from 'react';

/** Moves the camera only if part of `path` is out of view. */
export function RouteCamera({ path }: { path: Coordinates[] }): null {
  const map = useMap();

  useEffect(() => {
    if (path.every((point) => map.getBounds().contains(point))) return;
    const bounds = new LngLatBounds();
    for (const point of path) bounds.extend(point);
    map.fitBounds(bounds, { padding: 60, animate: false });
  }, [map, path]);

  return null;
}
