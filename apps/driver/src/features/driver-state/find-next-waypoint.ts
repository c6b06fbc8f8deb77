import type { DriverState, DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';

export function findNextWaypoint({ waypoints }: DriverState, bookingId: string): DriverWaypoint | undefined {
  return waypoints.find((waypoint) => waypoint.bookingId === bookingId);
}
