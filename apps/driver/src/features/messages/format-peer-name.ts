import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';

/** A guest has no app, so calls and messages go to the rider who booked for them. */
export function formatPeerName({ passengerName, isGuest }: DriverWaypoint): string {
  return isGuest ? `${passengerName}’s booker` : passengerName;
}
