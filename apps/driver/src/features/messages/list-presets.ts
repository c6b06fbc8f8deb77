import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';

/** The most useful first. `waypoint` is the booking's next one. */
export function listPresets({ kind, arrivedAt }: DriverWaypoint): string[] {
  if (kind === 'dropOff') return ['OK', 'We’re on the way'];
  if (arrivedAt !== null) return ['I’m at the stop', 'OK', 'Where are you?'];
  return ['2 minutes away', 'On my way', 'Stuck in traffic', 'OK'];
}
