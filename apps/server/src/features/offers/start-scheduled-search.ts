import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { dropLateMembers } from '../group-records/drop-late-members.ts';
import { startSearch } from './driver-search.ts';
import { startScheduledSearchJob } from './job-definitions.ts';
import { updateLateRiders } from './late-riders.ts';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Starts the search of a scheduled booking that is due for dispatch, once none of its riders is on an earlier ride. A
 * group waits for its members until the pickup time, or for as long as it also waits for its organiser.
 */
export async function startScheduledSearch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { now } = transaction;
  const booking = await updateLateRiders(transaction, lockedBooking);
  if (booking.lateRiderIds.length === 0) return startSearch(transaction, booking);

  const isBookerLate = booking.lateRiderIds.includes(booking.riderId);
  if (!isBookerLate && now >= getPickupTime(booking)) return dropLateMembers(transaction, booking);

  const startAfter = addMilliseconds(now, RETRY_INTERVAL_MS);
  return transaction.enqueueJob(startScheduledSearchJob, { bookingId: booking.id }, { startAfter });
}
