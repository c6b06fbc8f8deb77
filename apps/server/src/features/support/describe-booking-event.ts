import type { BookingEventType } from '@campus-ride/domain/bookings/booking-machine';
import { formatEarlyDropOff } from '@campus-ride/domain/bookings/position-wording';
import type { CancellationReason } from '@campus-ride/domain/bookings/schemas';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { RedactedBookingRow } from './get-booking-record.ts';
import type { TimelineText } from './record-views.ts';

const CANCELLATION_DETAILS: Record<CancellationReason, string> = {
  rider: 'By the rider',
  noShow: 'The driver reported a no-show',
  breakdown: 'The car broke down',
  groupUnconfirmed: 'The organiser didn’t confirm the new share',
  earlierRide: 'The rider was still on an earlier ride',
  routineChanged: 'The routine was changed',
  closure: 'Because of a closure',
  expired: 'The pickup was an hour overdue',
  accountDeleted: 'The account was deleted',
  operator: 'By staff',
};

function describeCompletion(booking: RedactedBookingRow): TimelineText {
  switch (booking.dropOffOutcome) {
    case 'atDestination':
      return { title: `Dropped off at ${booking.dropOff.name}` };
    case 'early':
      return { title: formatEarlyDropOff(booking), detail: 'Away from the destination', severity: 'warning' };
    case 'unverified':
      return { title: 'The driver ended the ride', detail: 'No position shows where', severity: 'warning' };
    case null:
      return { title: 'Completed' };
  }
}

/** Returns null for an event that only reorders the car's waypoints. */
export function describeBookingEvent(
  booking: RedactedBookingRow,
  type: BookingEventType | 'create',
  driverName: string,
): TimelineText | null {
  const { scheduledFor, cancellationReason } = booking;
  const cancellationDetail = cancellationReason && CANCELLATION_DETAILS[cancellationReason];

  switch (type) {
    case 'create':
      return { title: 'Booked', detail: scheduledFor && `For ${formatDateAndTime(scheduledFor)}` };
    case 'match':
      return { title: `${driverName} accepted` };
    case 'rematch':
      return { title: 'Looking for another driver', severity: 'warning' };
    case 'pickUp':
      return {
        title: `Picked up at ${booking.pickup.name}`,
        detail: booking.isStartedByStaff ? 'Started by staff, without the pickup code' : 'Pickup code entered',
      };
    case 'complete':
      return describeCompletion(booking);
    case 'cancel':
      return { title: 'Cancelled', detail: cancellationDetail, severity: 'warning' };
    case 'abort':
      return { title: 'Ended before the drop-off', detail: cancellationDetail, severity: 'warning' };
    case 'expireSearch':
      return { title: 'No driver was found', severity: 'critical' };
    case 'approach':
    case 'defer':
      return null;
  }
}
