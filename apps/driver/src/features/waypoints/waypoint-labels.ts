import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';

export function getWaypointKey({ bookingId, kind }: DriverWaypoint): string {
  return `${bookingId}:${kind}`;
}

/** For example `Pick up Ama`. */
export function formatWaypointAction({ kind, passengerName }: DriverWaypoint): string {
  return `${kind === 'pickup' ? 'Pick up' : 'Drop off'} ${passengerName}`;
}
