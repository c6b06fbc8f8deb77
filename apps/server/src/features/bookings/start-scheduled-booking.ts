import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { expireSearch } from '../offers/driver-search.ts';
import { startScheduledSearch } from '../offers/start-scheduled-search.ts';
import { cancelLockedBooking } from './cancel-booking.ts';

/** Measured from the booked pickup time. */
const MAX_START_DELAY_MS = 10 * MINUTE_MS;

/** Starts the search of a scheduled booking that is due, or ends the booking if it is too late to start. */
export async function startScheduledBooking(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { endedAt, isAwaitingGroup, searchStartedAt, lateRiderIds } = lockedBooking;
  if (endedAt || isAwaitingGroup || searchStartedAt) return;

  const latestStartAt = addMilliseconds(getPickupTime(lockedBooking), MAX_START_DELAY_MS);
  if (transaction.now < latestStartAt) return startScheduledSearch(transaction, lockedBooking);
  // With no late rider, an outage delayed this job.
  if (lateRiderIds.length === 0) return expireSearch(transaction, lockedBooking);

  return cancelLockedBooking(transaction, lockedBooking, { type: 'cancel', reason: 'earlierRide' });
}
