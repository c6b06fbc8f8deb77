import type { CancellationReason } from '@campus-ride/domain/bookings/schemas';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { NotificationContent } from '../notifications/notify-user.ts';

const EXPLANATION_BY_REASON: Record<CancellationReason, string> = {
  rider: 'The organiser cancelled it.',
  accountDeleted: 'The organiser cancelled it.',
  routineChanged: 'The routine changed.',
  noShow: 'The driver couldn’t find anyone at the pickup.',
  breakdown: 'The driver had to end the trip early.',
  groupUnconfirmed: 'The new fare wasn’t confirmed in time.',
  earlierRide: 'An earlier ride hadn’t ended in time.',
  operator: 'Campus Ride support ended it.',
};

export function buildCancellationNotification(booking: BookingRow, reason: CancellationReason): NotificationContent {
  return {
    kind: 'bookingCancelled',
    title: `The ride to ${booking.dropOff.name} is cancelled`,
    body: `${EXPLANATION_BY_REASON[reason]} Nothing was charged.`,
    target: { type: 'booking', id: booking.id },
  };
}
