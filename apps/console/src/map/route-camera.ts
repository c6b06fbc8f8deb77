import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useMap } from '@campus-ride/ui/map/web/map-context';
import { useEffect } from 'react';
import { createBounds } from './create-bounds';

/** Moves the camera only if part of `path` is out of view. */
export function RouteCamera({ path }: { path: Coordinates[] }): null {
  const map = useMap();

  useEffect(() => {
    if (path.every((point) => map.getBounds().contains(point))) return;
    map.fitBounds(createBounds(path), { padding: 60, animate: false });
  }, [map, path]);

  return null;
}
