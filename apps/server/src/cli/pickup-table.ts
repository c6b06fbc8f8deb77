import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { BookingRow } from '../database/tables/bookings.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';
import { formatTable } from './format-table.ts';

export function formatPickupTable(bookings: BookingRow[], now: Date): string {
  const rows = bookings.map((booking) => [
    booking.id,
    booking.status,
    formatDayAndTime(getPickupTime(booking), now),
    `${booking.pickup.name} to ${booking.dropOff.name}`,
  ]);
  return formatTable(['Booking', 'Status', 'Booked for', 'Trip'], rows);
}

export function printKeptBookings(keptBookings: BookingRow[], now: Date): void {
  if (keptBookings.length === 0) return;
  console.log('These bookings are outside the new hours and are kept. "booking end" cancels one.');
  console.log(formatPickupTable(keptBookings, now));
}
