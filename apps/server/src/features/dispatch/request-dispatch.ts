import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../bookings/lock-booking.ts';
import { SEARCH_TIMEOUT_MS, startSearch } from './driver-search.ts';
import { dispatchScheduledBookingJob } from './job-definitions.ts';
import { startScheduledSearch } from './start-scheduled-search.ts';

/** Starts the search for a driver, or schedules its start. Does nothing if the booking is not ready or has been dispatched. */
export async function requestDispatch(transaction: TransactionContext, bookingId: string): Promise<void> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  if (booking.status !== 'requested' || booking.isAwaitingGroup || booking.searchStartedAt) return;

  if (!booking.scheduledFor) {
    await startSearch(transaction, booking, addMilliseconds(transaction.now, SEARCH_TIMEOUT_MS));
    return;
  }

  const startAfter = addMilliseconds(booking.scheduledFor, -DISPATCH_LEAD_TIME_MS);
  if (startAfter > transaction.now)
    await transaction.enqueueJob(dispatchScheduledBookingJob, { bookingId }, { startAfter });
  else await startScheduledSearch(transaction, booking);
}
