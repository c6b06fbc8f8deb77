import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { SEARCH_TIMEOUT_MS, startSearch } from './driver-search.ts';
import { dispatchScheduledBookingJob } from './job-definitions.ts';
import { startScheduledSearch } from './start-scheduled-search.ts';

/** Starts the search for a driver, or schedules its start. Does nothing if the booking is not ready or has been dispatched. */
export async function requestDispatch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const bookingId = lockedBooking.id;
  if (lockedBooking.status !== 'requested' || lockedBooking.isAwaitingGroup || lockedBooking.searchStartedAt) return;

  if (!lockedBooking.scheduledFor) {
    await startSearch(transaction, lockedBooking, addMilliseconds(transaction.now, SEARCH_TIMEOUT_MS));
    return;
  }

  const startAfter = addMilliseconds(lockedBooking.scheduledFor, -DISPATCH_LEAD_TIME_MS);
  if (startAfter > transaction.now)
    await transaction.enqueueJob(dispatchScheduledBookingJob, { bookingId }, { startAfter });
  else await startScheduledSearch(transaction, lockedBooking);
}
