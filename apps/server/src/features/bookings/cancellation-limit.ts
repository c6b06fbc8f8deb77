import { ApiError } from '@campus-ride/domain/api/api-error';
import { MAX_CANCELLATION_COUNT } from '@campus-ride/domain/bookings/cancellation-limit';
import { PICKUP_TOLERANCE_SECONDS } from '@campus-ride/domain/bookings/pickup-tolerance';
import {
  addMilliseconds,
  calculateSecondsUntil,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';

const CANCELLATION_WINDOW_MS = HOUR_MS;
const REFUSAL_DURATION_MS = 15 * MINUTE_MS;

/**
 * Counts the rider's cancellation toward their limit if a driver had accepted, and was neither late nor stationary.
 * `lockedBooking` is the row before the cancellation.
 */
export async function recordRiderCancellation(
  { database, now }: TransactionContext,
  lockedBooking: BookingRow,
): Promise<void> {
  const { id: bookingId, driverId, arrivedAt, stallStatus } = lockedBooking;
  if (driverId === null || stallStatus !== null) return;

  const offer = await database
    .selectFrom('offers')
    .select(['id', 'expectedPickupAt'])
    .where((builder) => builder.and({ bookingId, driverId, status: 'accepted' }))
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  if (!offer?.expectedPickupAt) return;

  const isDriverLate =
    (arrivedAt ?? now) > addMilliseconds(offer.expectedPickupAt, PICKUP_TOLERANCE_SECONDS * SECOND_MS);
  if (!isDriverLate) {
    await database.updateTable('offers').set({ riderCancelledAt: now }).where('id', '=', offer.id).execute();
  }
}

/** Only rides now are refused. */
export async function assertBelowCancellationLimit(
  { database, now }: TransactionContext,
  riderId: string,
): Promise<void> {
  const cancellations = await database
    .selectFrom('offers')
    .innerJoin('bookings', 'bookings.id', 'offers.bookingId')
    .select('riderCancelledAt')
    .where('riderId', '=', riderId)
    .where('riderCancelledAt', '>', addMilliseconds(now, -CANCELLATION_WINDOW_MS - REFUSAL_DURATION_MS))
    .orderBy('riderCancelledAt', 'desc')
    .limit(MAX_CANCELLATION_COUNT)
    .execute();
  const newestAt = cancellations[0]?.riderCancelledAt;
  const oldestAt = cancellations[MAX_CANCELLATION_COUNT - 1]?.riderCancelledAt;
  if (!newestAt || !oldestAt || addMilliseconds(oldestAt, CANCELLATION_WINDOW_MS) < newestAt) return;

  const retryAfterSeconds = calculateSecondsUntil(addMilliseconds(newestAt, REFUSAL_DURATION_MS), now);
  if (retryAfterSeconds === 0) return;
  throw new ApiError(
    'CANCELLATION_LIMIT_REACHED',
    `user ${riderId} cancelled ${MAX_CANCELLATION_COUNT} accepted bookings within ${CANCELLATION_WINDOW_MS} ms`,
    { retryAfterSeconds },
  );
}
