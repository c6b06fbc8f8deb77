import { findBookingWindowError, type BookingWindowError } from '../bookings/booking-window.ts';
import { isServiceOpen } from './opening-times.ts';
import type { PickupAvailability } from './schemas.ts';
import { getSlotStart } from './slots.ts';

export type PickupTimeError = BookingWindowError | 'SERVICE_CLOSED' | 'PICKUP_TIME_FULL';

/**
 * Decides whether a time can be booked, for bookings, routines and the rider app alike. A null `scheduledFor` is a ride
 * now, which uses no capacity.
 */
export function findPickupTimeError(
  availability: PickupAvailability,
  scheduledFor: Date | null,
  requestedAt: Date,
): PickupTimeError | null {
  const windowError = scheduledFor && findBookingWindowError(scheduledFor, requestedAt);
  if (windowError) return windowError;
  if (!isServiceOpen(availability, scheduledFor ?? requestedAt)) return 'SERVICE_CLOSED';

  const isFull = scheduledFor && availability.fullSlots.includes(getSlotStart(scheduledFor).toISOString());
  return isFull ? 'PICKUP_TIME_FULL' : null;
}
