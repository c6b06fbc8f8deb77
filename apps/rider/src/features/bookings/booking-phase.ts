import type { Booking } from '@campus-ride/domain/bookings/schemas';

/** The statuses as the rider distinguishes them. */
export type BookingPhase =
  | 'awaitingGroup'
  | 'scheduled'
  | 'matching'
  | 'driverEnRoute'
  | 'driverArrived'
  | 'onTrip'
  | 'completed'
  | 'cancelled'
  | 'noDriver';

export function getBookingPhase(booking: Booking): BookingPhase {
  switch (booking.status) {
    case 'requested':
      if (booking.isAwaitingGroup) return 'awaitingGroup';
      return booking.scheduledFor !== null && booking.searchStartedAt === null ? 'scheduled' : 'matching';
    case 'matched':
    case 'driverArriving':
      return booking.arrivedAt === null ? 'driverEnRoute' : 'driverArrived';
    default:
      return booking.status;
  }
}

/** The trip was ended with the rider aboard, as after a breakdown. */
export function isAbortedTrip({ status, pickedUpAt }: Booking): boolean {
  return status === 'cancelled' && pickedUpAt !== null;
}

/** The rider's own ride in progress. A booking for a guest does not count. */
export function findActiveBooking(upcomingBookings: readonly Booking[]): Booking | undefined {
  return upcomingBookings.find(
    ({ guest, scheduledFor, searchStartedAt }) => guest === null && (scheduledFor === null || searchStartedAt !== null),
  );
}
