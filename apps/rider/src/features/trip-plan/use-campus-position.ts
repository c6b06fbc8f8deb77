import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useDevicePosition } from '@campus-ride/client/device/use-device-position';
import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';

// A rider just outside a gate can still walk to a stop.
const MAX_OFF_CAMPUS_DISTANCE_METERS = 500;

type CampusPosition = { position: Coordinates; nearestStop: Stop } | { position: null; nearestStop: null };

/** The device's position and its nearest stop. Both are null when the position is unknown or far from the campus. */
export function useCampusPosition(): CampusPosition {
  const { boundary, stops } = useCampus();
  const position = useDevicePosition();
  const nearestStop = position && findNearestStop(stops, position);

  const isNearCampus =
    nearestStop &&
    (isOnCampus(boundary, position) ||
      calculateDistanceMeters(position, nearestStop) <= MAX_OFF_CAMPUS_DISTANCE_METERS);
  return isNearCampus ? { position, nearestStop } : { position: null, nearestStop: null };
}
