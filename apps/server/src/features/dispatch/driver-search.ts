import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampusAndBooking } from '../bookings/lock-booking.ts';
import { transitionBooking } from '../bookings/transition-booking.ts';
import { updateBooking } from '../bookings/update-booking.ts';
import { warnUnmatchedRiderJob } from './job-definitions.ts';
import { notifyNoDriver, notifyStillSearching } from './notifications.ts';
import { offerBooking, offerWaitingBookings } from './offer-bookings.ts';
import { closeOffer, findOpenOffer } from './offers.ts';

export const SEARCH_TIMEOUT_MS = 90 * SECOND_MS;
const WARNING_LEAD_TIME_MS = 5 * MINUTE_MS;

export async function stopSearch({ database }: TransactionContext, bookingId: string): Promise<void> {
  await database.deleteFrom('driverSearches').where('bookingId', '=', bookingId).execute();
}

/** Offers a booking that has no open offer to the next driver, or ends it as `noDriver` at its deadline. */
export async function resumeSearch(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  if (booking.searchDeadlineAt && transaction.now < booking.searchDeadlineAt) {
    await offerBooking(transaction, booking);
    return;
  }

  await stopSearch(transaction, booking.id);
  await transitionBooking(transaction, booking, { type: 'expireSearch' });
  await notifyNoDriver(transaction, booking);
}

export async function startSearch(transaction: TransactionContext, booking: BookingRow, deadline: Date): Promise<void> {
  const warningAt = booking.scheduledFor && addMilliseconds(booking.scheduledFor, -WARNING_LEAD_TIME_MS);
  if (warningAt && warningAt >= transaction.now && booking.rematchCount === 0) {
    await transaction.enqueueJob(warnUnmatchedRiderJob, { bookingId: booking.id }, { startAfter: warningAt });
  }

  const searchTimes = { searchStartedAt: transaction.now, searchDeadlineAt: deadline };
  await resumeSearch(transaction, await updateBooking(transaction, booking.id, searchTimes));
}

/** Runs when an offer expires, a retry is due or the deadline passes. */
export async function continueSearch(transaction: TransactionContext, bookingId: string): Promise<void> {
  const { database, now } = transaction;
  const dueSearchQuery = database
    .selectFrom('driverSearches')
    .select('bookingId')
    .where('bookingId', '=', bookingId)
    .where('nextAttemptAt', '<=', now);
  // Most offers are accepted before their job runs. Checking first spares those jobs the campus lock.
  if (!(await dueSearchQuery.executeTakeFirst())) return;
  const booking = await lockCampusAndBooking(database, bookingId);
  if (!(await dueSearchQuery.executeTakeFirst())) return;

  const offer = await findOpenOffer(database, 'bookingId', bookingId);
  if (offer) await closeOffer(transaction, offer, 'expired');
  await resumeSearch(transaction, booking);
  if (offer) await offerWaitingBookings(transaction, booking.campusId);
}

export async function warnUnmatchedRider(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  if (lockedBooking.status === 'requested') await notifyStillSearching(transaction, lockedBooking);
}
