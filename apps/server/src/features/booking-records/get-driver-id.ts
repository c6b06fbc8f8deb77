import type { BookingRow } from '../../database/tables/bookings.ts';

/** For a booking whose status requires a driver. */
export function getDriverId({ id, status, driverId }: BookingRow): string {
  if (driverId === null) throw new Error(`${status} booking ${id} has no driverId`);
  return driverId;
}
