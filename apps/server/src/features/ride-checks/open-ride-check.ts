import {
  EXPLANATION_BY_RIDE_CHECK_REASON,
  RIDE_CHECK_QUESTION,
} from '@campus-ride/domain/ride-checks/ride-check-wording';
import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { notifyPayers } from '../booking-records/notify-payers.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { escalateRideCheckJob, sendRideCheckSmsJob } from './job-definitions.ts';

const ANSWER_TIMEOUT_MS = 2 * MINUTE_MS;

/** Asks the booking's passengers whether they are safe: riders in the app, and a guest by SMS. */
export async function openRideCheck(
  transaction: TransactionContext,
  { id: bookingId, guestPhone }: BookingRow,
  reason: RideCheckReason,
): Promise<void> {
  const { database, now } = transaction;
  const { id: rideCheckId } = await database
    .insertInto('rideChecks')
    .values({ bookingId, reason, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await markBookingChanged(transaction, bookingId);

  const startAfter = addMilliseconds(now, ANSWER_TIMEOUT_MS);
  await transaction.enqueueJob(escalateRideCheckJob, { bookingId, rideCheckId }, { startAfter });

  if (guestPhone !== null) return transaction.enqueueJob(sendRideCheckSmsJob, { bookingId, rideCheckId });
  return notifyPayers(transaction, bookingId, {
    kind: 'rideCheck',
    title: RIDE_CHECK_QUESTION,
    body: `${EXPLANATION_BY_RIDE_CHECK_REASON[reason]} Open your ride to answer, or to send an SOS.`,
  });
}
