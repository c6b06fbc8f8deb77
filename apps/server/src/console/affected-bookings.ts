import type { AffectedBooking } from '@campus-ride/domain/console/campus-settings';
import type { BookingRow } from '../database/tables/bookings.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';

export function buildAffectedBookings(bookings: BookingRow[]): { bookings: AffectedBooking[] } {
  return {
    bookings: bookings.map((booking) => ({
      id: booking.id,
      supportReference: booking.supportReference,
      pickupAt: getPickupTime(booking).toISOString(),
      pickupName: booking.pickup.name,
      dropOffName: booking.dropOff.name,
    })),
  };
}
