import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../bookings/booking-times.ts';
import { buildCancellationNotification } from '../bookings/cancellation-notification.ts';
import { notifyPayers } from '../bookings/notify-payers.ts';
import { transitionBooking } from '../bookings/transition-booking.ts';
import { dropLateMembers } from '../groups/drop-late-members.ts';
import { expireSearch, startSearch } from './driver-search.ts';
import { startScheduledSearchJob } from './job-definitions.ts';
import { updateLateRiders } from './late-riders.ts';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;
/** Measured from the booked pickup time. */
const MAX_START_DELAY_MS = 10 * MINUTE_MS;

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

export async function handleScheduledSearchJob(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
): Promise<void> {
  const { id, endedAt, isAwaitingGroup, searchStartedAt, lateRiderIds } = lockedBooking;
  if (endedAt || isAwaitingGroup || searchStartedAt) return;

  const latestStartAt = addMilliseconds(getPickupTime(lockedBooking), MAX_START_DELAY_MS);
  if (transaction.now < latestStartAt) return startScheduledSearch(transaction, lockedBooking);
  // With no late rider, an outage delayed this job.
  if (lateRiderIds.length === 0) return expireSearch(transaction, lockedBooking);

  await transitionBooking(transaction, lockedBooking, { type: 'cancel', reason: 'earlierRide' });
  await notifyPayers(transaction, id, buildCancellationNotification(lockedBooking, 'earlierRide'));
}
