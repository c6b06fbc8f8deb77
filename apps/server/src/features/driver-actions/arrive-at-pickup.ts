import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateNoShowAllowedAt } from '@campus-ride/domain/bookings/no-show';
import { MAX_WAYPOINT_DISTANCE_METERS, type ActionReport } from '@campus-ride/domain/drivers/action-report';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { notifyDriverArrived } from '../rides/notify-riders.ts';
import { isAtWaypoint, locateAction } from './locate-action.ts';
import { assertNoEarlierWaypoint, lockAssignedBooking } from './lock-assigned-booking.ts';

export async function assertAtPickup(
  transaction: TransactionContext,
  position: Coordinates,
  booking: BookingRow,
): Promise<void> {
  if (await isAtWaypoint(transaction, position, booking, 'pickup')) return;
  throw new ApiError(
    'PICKUP_TOO_FAR',
    `the car is over ${MAX_WAYPOINT_DISTANCE_METERS} m from the pickup of booking ${booking.id}`,
  );
}

/** Without a usable fix, the arrival is stored as the driver's unverified claim. */
export async function arriveAtPickup(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  report: ActionReport,
): Promise<void> {
  const lockedBooking = await lockAssignedBooking(transaction, driverId, bookingId);
  assertNoEarlierWaypoint(lockedBooking);
  // An arrival that the app stored without signal can be replayed after the pickup or a cancellation.
  if (lockedBooking.status !== 'driverArriving' || lockedBooking.arrivedAt) return;

  const { performedAt, position } = await locateAction(transaction, driverId, lockedBooking, report);
  if (position) await assertAtPickup(transaction, position, lockedBooking);

  const booking = await updateBooking(transaction, bookingId, {
    arrivedAt: performedAt,
    isArrivalVerified: position !== null,
    // The rider is told only now, so their time to reach the car starts now.
    noShowAllowedAt: calculateNoShowAllowedAt(transaction.now, lockedBooking.scheduledFor),
    stallStatus: null,
  });
  await notifyDriverArrived(transaction, booking);
  await markDriverChanged(transaction, driverId);
}
