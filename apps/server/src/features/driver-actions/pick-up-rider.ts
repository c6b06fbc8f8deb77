import { ApiError } from '@campus-ride/domain/api/api-error';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
import { clearMissedCalls } from '../call-records/clear-missed-calls.ts';
import { removeWaypoints } from '../rides/save-waypoints.ts';
import { assertNoEarlierWaypoint, lockAssignedBooking } from './lock-assigned-booking.ts';

const PICKUP_CODE_RATE_LIMIT: RateLimit = { name: 'pickup-codes', maxCount: 5, windowMs: MINUTE_MS };

interface PickupAttempt {
  driverId: string;
  bookingId: string;
  pickupCode: string;
}

export async function boardRider(
  transaction: TransactionContext,
  driverId: string,
  lockedBooking: BookingRow,
): Promise<void> {
  const { id } = lockedBooking;
  await transitionBooking(transaction, lockedBooking, { type: 'pickUp' });
  await clearMissedCalls(transaction, id);
  await removeWaypoints(transaction, driverId, ({ bookingId, kind }) => bookingId === id && kind === 'pickup');
}

export async function pickUpRider(
  context: CoreContext,
  { driverId, bookingId, pickupCode }: PickupAttempt,
): Promise<void> {
  const isAboard = await runInTransaction(context, async (transaction) => {
    const booking = await lockAssignedBooking(transaction, driverId, bookingId);
    if (booking.pickedUpAt) return true;
    assertNoEarlierWaypoint(booking);

    const { isAllowed, retryAfterSeconds } = await consumeRateLimit(
      transaction.database,
      PICKUP_CODE_RATE_LIMIT,
      bookingId,
      transaction.now,
    );
    if (!isAllowed) {
      throw new ApiError(
        'PICKUP_CODE_LOCKED',
        `booking ${bookingId} allows ${PICKUP_CODE_RATE_LIMIT.maxCount} pickupCode attempts a minute`,
        { retryAfterSeconds },
      );
    }
    if (pickupCode !== booking.pickupCode) return false;

    await boardRider(transaction, driverId, booking);
    return true;
  });

  // Thrown after the commit, because a rollback would undo the count of the failed attempt.
  if (!isAboard) throw new ApiError('PICKUP_CODE_INCORRECT', `pickupCode does not match booking ${bookingId}`);
}
