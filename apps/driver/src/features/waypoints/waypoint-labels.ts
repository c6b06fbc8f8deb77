import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';

const MAX_SHORT_NAME_LENGTH = 22;

export function getWaypointKey({ bookingId, kind }: DriverWaypoint): string {
  return `${bookingId}:${kind}`;
}

/** A long name needs the full width of its row. */
export function hasLongStopName({ location }: DriverWaypoint): boolean {
  return location.name.length > MAX_SHORT_NAME_LENGTH;
}

/** For example `Pick up Ama`. */
export function formatWaypointAction({ kind, passengerName }: DriverWaypoint): string {
  return `${kind === 'pickup' ? 'Pick up' : 'Drop off'} ${passengerName}`;
}

export function formatPaymentInstruction({ cashDuePesewas }: DriverWaypoint): string {
  return cashDuePesewas === 0 ? 'Paid in app' : `Collect ${formatCedis(cashDuePesewas)}`;
}
