import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';

export function getWaypointKey({ bookingId, kind }: DriverWaypoint): string {
  return `${bookingId}:${kind}`;
}

/** For example `Pick up Ama`. */
export function formatWaypointAction({ kind, passengerName }: DriverWaypoint): string {
  return `${kind === 'pickup' ? 'Pick up' : 'Drop off'} ${passengerName}`;
}

export function formatPaymentInstruction({ cashDuePesewas }: DriverWaypoint): string {
  return cashDuePesewas === 0 ? 'Paid in app' : `Collect ${formatCedis(cashDuePesewas)}`;
}
