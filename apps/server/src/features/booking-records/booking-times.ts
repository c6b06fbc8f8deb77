import type { BookingRow } from '../../database/tables/bookings.ts';

/** The booked pickup time. For a ride now, that is the time of booking. */
export function getPickupTime(booking: Pick<BookingRow, 'scheduledFor' | 'createdAt'>): Date {
  return booking.scheduledFor ?? booking.createdAt;
}

/** The time whose road closures a booking's routes follow: its booked pickup time, or `now` once that has passed. */
export function getRoutingTime({ scheduledFor }: Pick<BookingRow, 'scheduledFor'>, now: Date): Date {
  return scheduledFor && scheduledFor > now ? scheduledFor : now;
}

/** A ride now is in progress from its booking, and a scheduled one from the start of dispatch. */
export function isInProgress(booking: BookingRow): boolean {
  return booking.endedAt === null && (booking.scheduledFor === null || booking.searchStartedAt !== null);
}
