import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { startSearch } from './driver-search.ts';
import { startScheduledSearchJob } from './job-definitions.ts';
import { startScheduledSearch } from './start-scheduled-search.ts';

/** Starts the search for a driver, or schedules its start. */
export function requestDispatch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  if (lockedBooking.scheduledFor === null) return startSearch(transaction, lockedBooking);

  const startAfter = addMilliseconds(lockedBooking.scheduledFor, -DISPATCH_LEAD_TIME_MS);
  if (startAfter <= transaction.now) return startScheduledSearch(transaction, lockedBooking);
  return transaction.enqueueJob(startScheduledSearchJob, { bookingId: lockedBooking.id }, { startAfter });
}
