import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { expireOffer } from './expire-offer.ts';
import { warnUnmatchedRiderJob } from './job-definitions.ts';
import { notifyNoDriver, notifyStillSearching } from './notifications.ts';
import { offerBooking, offerWaitingBookings } from './offer-bookings.ts';
import { findOpenOffer } from './offers.ts';

export const SEARCH_TIMEOUT_MS = 90 * SECOND_MS;
const WARNING_LEAD_TIME_MS = 5 * MINUTE_MS;

export async function stopSearch({ database }: TransactionContext, bookingId: string): Promise<void> {
  await database.deleteFrom('driverSearches').where('bookingId', '=', bookingId).execute();
}

/** The search runs until the booked pickup time, and for at least `SEARCH_TIMEOUT_MS`. */
export async function startSearch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { now } = transaction;
  const bookingId = lockedBooking.id;
  const pickupAt = getPickupTime(lockedBooking);

  const warningAt = addMilliseconds(pickupAt, -WARNING_LEAD_TIME_MS);
  if (warningAt >= now) await transaction.enqueueJob(warnUnmatchedRiderJob, { bookingId }, { startAfter: warningAt });

  const searchDeadlineAt = new Date(Math.max(pickupAt.getTime(), now.getTime() + SEARCH_TIMEOUT_MS));
  const booking = await updateBooking(transaction, bookingId, { searchStartedAt: now, searchDeadlineAt });
  await offerBooking(transaction, booking);
}

export async function expireSearch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  await stopSearch(transaction, lockedBooking.id);
  await transitionBooking(transaction, lockedBooking, { type: 'expireSearch' });
  await notifyNoDriver(transaction, lockedBooking);
}

/** Offers a booking that has no open offer to the next driver, or ends it as `noDriver` at its deadline. */
export function resumeSearch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { searchDeadlineAt } = lockedBooking;
  if (searchDeadlineAt && transaction.now < searchDeadlineAt) return offerBooking(transaction, lockedBooking);
  return expireSearch(transaction, lockedBooking);
}

/**
 * Runs when an offer expires or the deadline passes, and does nothing if a later attempt has replaced `attemptAt`.
 * The database's clock starts the job, so `transaction.now` can still be before `attemptAt`.
 */
export async function continueSearch(
  transaction: TransactionContext,
  bookingId: string,
  attemptAt: Date,
): Promise<void> {
  const { database } = transaction;
  const dueSearchQuery = database
    .selectFrom('driverSearches')
    .select('bookingId')
    .where('bookingId', '=', bookingId)
    .where('nextAttemptAt', '<=', attemptAt);
  // Most offers are accepted before their job runs. Those jobs return here, without taking the campus lock.
  if (!(await dueSearchQuery.executeTakeFirst())) return;
  const booking = await lockCampusAndBooking(database, bookingId);
  if (!(await dueSearchQuery.executeTakeFirst())) return;

  const offer = await findOpenOffer(database, 'bookingId', bookingId);
  if (offer) await expireOffer(transaction, offer);
  await resumeSearch(transaction, booking);
  if (offer) await offerWaitingBookings(transaction, booking.campusId);
}

export async function warnUnmatchedRider(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { id, status, warnedAt } = lockedBooking;
  if (status !== 'requested' || warnedAt !== null || transaction.now >= getPickupTime(lockedBooking)) return;

  await updateBooking(transaction, id, { warnedAt: transaction.now });
  await notifyStillSearching(transaction, lockedBooking);
}
