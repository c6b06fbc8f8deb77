import { ApiError } from '@campus-ride/domain/api/api-error';
import { MIN_PIN_TRIP_METERS } from '@campus-ride/domain/campuses/trip-location';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import type { QuotedTrip } from './quote-trip.ts';

/** Applies to a rider's request. `quoteTrip` omits it, so that a routine stored with a shorter trip keeps booking. */
export function assertPinDistance({ pickup, dropOff }: QuotedTrip): void {
  const hasPin = pickup.kind === 'pin' || dropOff.kind === 'pin';
  const distanceMeters = Math.floor(calculateDistanceMeters(pickup, dropOff));
  if (!hasPin || distanceMeters >= MIN_PIN_TRIP_METERS) return;

  throw new ApiError(
    'PIN_TOO_CLOSE',
    `a pin must be at least ${MIN_PIN_TRIP_METERS} m from the trip's other end, received ${distanceMeters} m`,
  );
}
