import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { LngLatBounds } from 'maplibre-gl';

export function createBounds(points: Coordinates[]): LngLatBounds {
  const bounds = new LngLatBounds();
  for (const { lat, lng } of points) bounds.extend([lng, lat]);
  return bounds;
}
