import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Route, Router } from '../routing/router.ts';

const MAX_SNAP_DISTANCE_METERS = 50;
const MIN_LENGTH_METERS = 10;

/** Returns the shortest route between the two ends, in whichever direction is shorter, since the road may be one-way. */
export function selectStretch(router: Router, [firstEnd, secondEnd]: [Coordinates, Coordinates]): Route {
  for (const end of [firstEnd, secondEnd]) {
    const distanceMeters = Math.ceil(router.snapToRoad(end).snapDistanceMeters);
    if (distanceMeters <= MAX_SNAP_DISTANCE_METERS) continue;
    throw new ApiError(
      'INVALID_REQUEST',
      `latitude ${end.lat}, longitude ${end.lng} must be within ${MAX_SNAP_DISTANCE_METERS} m of a road, but is ${distanceMeters} m away`,
    );
  }

  const [stretch] = [router.route(firstEnd, secondEnd), router.route(secondEnd, firstEnd)]
    .filter((route) => route !== null)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  if (stretch && stretch.distanceMeters >= MIN_LENGTH_METERS) return stretch;
  throw new ApiError('INVALID_REQUEST', `ends must be joined by at least ${MIN_LENGTH_METERS} m of road`);
}
