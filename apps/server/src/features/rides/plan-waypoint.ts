import { PICKUP_TOLERANCE_SECONDS } from '@campus-ride/domain/bookings/pickup-tolerance';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { addMilliseconds, calculateSecondsUntil, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { Router } from '../routing/router.ts';
import type { StoredWaypoint } from './queries.ts';
import { MAX_PICKUP_WAIT_SECONDS, type PlannedWaypoint } from './ride-plan.ts';

type UnplannedWaypoint = Omit<StoredWaypoint, 'rideId' | 'driverId' | 'location'> & { location: Coordinates };

/** Snaps the waypoint to a road and makes its times relative to `now`. */
export function planWaypoint(waypoint: UnplannedWaypoint, router: Router, now: Date): PlannedWaypoint {
  const { bookingId, kind, seatCount, isShared, addedDelaySeconds, scheduledFor } = waypoint;
  const isPickup = kind === 'pickup';
  const bookedSeconds = isPickup && scheduledFor ? (scheduledFor.getTime() - now.getTime()) / SECOND_MS : Infinity;
  // The rider of a scheduled pickup does not wait before the booked time.
  const searchStartedAt = waypoint.searchStartedAt ?? now;
  const waitStartsAt = scheduledFor && scheduledFor > searchStartedAt ? scheduledFor : searchStartedAt;
  const latestPickupAt = addMilliseconds(waitStartsAt, MAX_PICKUP_WAIT_SECONDS * SECOND_MS);
  return {
    bookingId,
    kind,
    position: router.snapToRoad(waypoint.location),
    seatCount,
    isShared,
    earliestSeconds: isPickup && scheduledFor ? calculateSecondsUntil(scheduledFor, now) : 0,
    lateThresholdSeconds: bookedSeconds + PICKUP_TOLERANCE_SECONDS,
    latestSeconds: isPickup ? calculateSecondsUntil(latestPickupAt, now) : Infinity,
    addedDelaySeconds,
    hasArrived: isPickup && waypoint.arrivedAt !== null,
  };
}
