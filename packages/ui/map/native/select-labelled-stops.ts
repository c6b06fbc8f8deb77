import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { projectPosition } from '../camera/projection';
import { MIN_STOP_LABEL_ZOOM } from '../map-metrics';

export const STOP_LABEL_SIZE = { width: 110, height: 52 };

function areOverlapping(first: Coordinates, second: Coordinates, zoom: number): boolean {
  const { x, y } = projectPosition({ center: first, zoom }, second);
  return Math.abs(x) < STOP_LABEL_SIZE.width && Math.abs(y) < STOP_LABEL_SIZE.height;
}

/** The stops whose labels overlap neither each other nor a waypoint. The platform maps detect no collisions. */
export function selectLabelledStops(stops: readonly Stop[], waypoints: readonly Coordinates[], zoom: number): Stop[] {
  if (zoom < MIN_STOP_LABEL_ZOOM) return [];

  const labelledStops: Stop[] = [];
  for (const stop of stops) {
    const isBlocked = [...waypoints, ...labelledStops].some((other) => areOverlapping(stop, other, zoom));
    if (!isBlocked) labelledStops.push(stop);
  }
  return labelledStops;
}
