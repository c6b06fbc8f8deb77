import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { RideCheck } from '@campus-ride/domain/ride-checks/schemas';
import { HOUR_MS } from '@campus-ride/domain/time/durations';

const DISPLAY_AFTER_RIDE_MS = HOUR_MS;

/** An unanswered check is shown throughout the ride and for a while after it, but not on an old receipt. */
export function findCurrentRideCheck(
  { rideCheck, endedAt }: Pick<Booking, 'rideCheck' | 'endedAt'>,
  now: Date,
): RideCheck | null {
  if (!rideCheck || endedAt === null) return rideCheck;

  const startTimeMs = Math.max(Date.parse(endedAt), Date.parse(rideCheck.createdAt));
  return now.getTime() - startTimeMs < DISPLAY_AFTER_RIDE_MS ? rideCheck : null;
}
