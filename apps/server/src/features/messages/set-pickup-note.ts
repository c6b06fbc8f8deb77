import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { lockOwnBooking } from '../booking-records/lock-booking.ts';
import type { BookingAccess } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { getBookingView } from '../bookings/booking-view.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { enqueuePush } from '../notifications/send-push.ts';
import { MESSAGE_PUSH_LIFETIME_MS } from './deliver-message.ts';

// Each change is pushed to the driver.
const PICKUP_NOTE_RATE_LIMIT: RateLimit = { name: 'pickup-notes', maxCount: 10, windowMs: 10 * MINUTE_MS };

async function replacePickupNote(
  { database, now }: TransactionContext,
  { bookingId, userId }: BookingAccess,
  text: string | null,
): Promise<void> {
  await database
    .deleteFrom('bookingMessages')
    .where('bookingId', '=', bookingId)
    .where('kind', '=', 'pickupNote')
    .execute();
  if (text === null) return;
  await database
    .insertInto('bookingMessages')
    .values({ kind: 'pickupNote', bookingId, senderId: userId, senderRole: 'rider', text, writtenAt: now })
    .execute();
}

async function notifyDriver(transaction: TransactionContext, driverId: string, text: string | null): Promise<void> {
  await markDriverChanged(transaction, driverId);
  if (text === null) return;
  await enqueuePush(transaction, driverId, {
    title: 'Pickup note',
    body: text,
    target: { type: 'drive' },
    channel: 'updates',
    expiresAt: addMilliseconds(transaction.now, MESSAGE_PUSH_LIFETIME_MS),
  });
}

export function setPickupNote(context: CoreContext, access: BookingAccess, text: string | null): Promise<Booking> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { id, status, driverId, pickedUpAt, endedAt } = await lockOwnBooking(database, access);
    const booking = await getBookingView(database, access);
    if (booking.pickupNote === text) return booking;
    if (pickedUpAt !== null || endedAt !== null) {
      throw new ApiError(
        'BOOKING_STATUS_CONFLICT',
        `the pickup note of booking ${id} cannot change in status ${status}`,
      );
    }

    await enforceRateLimit(database, PICKUP_NOTE_RATE_LIMIT, id, now);
    await replacePickupNote(transaction, access, text);
    await markBookingChanged(transaction, id);
    if (driverId !== null) await notifyDriver(transaction, driverId, text);
    return getBookingView(database, access);
  });
}
