import type { Coordinates } from '../geometry/coordinates.ts';
import { decodePolyline } from '../geometry/polyline.ts';
import type { DriverWaypoint } from './driver-state.ts';

/** The waypoint's nearest point on a road, which is where its leg ends. */
export function getRoadPoint({ leg, location }: DriverWaypoint): Coordinates {
  return decodePolyline(leg?.polyline ?? '').at(-1) ?? location;
}
