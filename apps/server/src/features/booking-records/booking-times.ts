import type { BookingRow } from '../../database/tables/bookings.ts';

/** The booked pickup time. For a ride now, that is the time of booking. */
export function getPickupTime(booking: Pick<BookingRow, 'scheduledFor' | 'createdAt'>): Date {
  return booking.scheduledFor ?? booking.createdAt;
}

/** A ride now is in progress from its booking, and a scheduled one from the start of dispatch. */
export function isInProgress(booking: BookingRow): boolean {
  return booking.endedAt === null && (booking.scheduledFor === null || booking.searchStartedAt !== null);
}
