import type { CancellationReason } from '@campus-ride/domain/bookings/schemas';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { findExpiryPushDeadline } from '../booking-records/stale-pickups.ts';
import type { NotificationContent } from '../notifications/notify-user.ts';

export interface Cancellation {
  reason: CancellationReason;
  /** The operator's message to riders. */
  explanation?: string;
}

const CAUSE_BY_REASON: Record<CancellationReason, string | ((pickupTime: string) => string)> = {
  rider: 'The organiser cancelled it.',
  accountDeleted: 'The organiser cancelled it.',
  routineChanged: 'The routine changed.',
  noShow: 'The driver couldn’t find anyone at the pickup.',
  breakdown: 'The driver had to end the trip early.',
  groupUnconfirmed: 'The new fare wasn’t confirmed in time.',
  earlierRide: 'An earlier ride hadn’t ended in time.',
  operator: 'Campus Ride support ended it.',
  closure: (pickupTime) => `A closure rules out the pickup on ${pickupTime}.`,
  expired: (pickupTime) => `Sorry, we couldn’t make the pickup on ${pickupTime}.`,
};

export function buildCancellationNotification(
  booking: BookingRow,
  { reason, explanation }: Cancellation,
): NotificationContent {
  const cause = CAUSE_BY_REASON[reason];
  const causeText = typeof cause === 'function' ? cause(formatDateAndTime(getPickupTime(booking))) : cause;
  return {
    kind: reason === 'noShow' ? 'noShow' : 'bookingCancelled',
    title: `The ride to ${booking.dropOff.name} is cancelled`,
    body: [causeText, 'Nothing was charged.', explanation].filter(Boolean).join(' '),
    target: { type: 'booking', id: booking.id },
    pushExpiresAt: findExpiryPushDeadline(booking),
  };
}
