import { findNearestStop } from '../campuses/find-nearest-stop.ts';
import type { Stop } from '../campuses/schemas.ts';
import type { TripLocation } from '../campuses/trip-location.ts';
import type { Coordinates } from '../geometry/coordinates.ts';
import type { Pin } from './schemas.ts';

/** The name that everyone except the pin's owner sees. */
export function formatPublicPinName(stops: readonly Stop[], point: Coordinates): string {
  const nearestStop = findNearestStop(stops, point);
  return nearestStop ? `Pin near ${nearestStop.name}` : 'Dropped pin';
}

/** The owner's view of a saved pin. */
export function createPinLocation({ id, label, lat, lng }: Pin): TripLocation {
  return { kind: 'pin', pinId: id, name: label, lat, lng };
}
