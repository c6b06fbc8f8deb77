import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getCurrentRouter } from '../rides/get-current-router.ts';
import { estimateUnmappedSeconds } from '../routing/add-unmapped-legs.ts';
import { startSearch } from './driver-search.ts';
import { startScheduledSearchJob } from './job-definitions.ts';
import { startScheduledSearch } from './start-scheduled-search.ts';

/** The search for a pickup beyond the mapped roads starts earlier, by the travel time from them to it. */
async function getDispatchLeadTimeMs(
  transaction: TransactionContext,
  { campusId, pickup }: BookingRow,
): Promise<number> {
  if (pickup.kind === 'stop') return DISPATCH_LEAD_TIME_MS;

  const router = await getCurrentRouter(transaction, campusId);
  return DISPATCH_LEAD_TIME_MS + Math.round(estimateUnmappedSeconds(router.snapToRoad(pickup))) * SECOND_MS;
}

/** Starts the search for a driver, or schedules its start. */
export async function requestDispatch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  if (lockedBooking.scheduledFor === null) return startSearch(transaction, lockedBooking);

  const leadTimeMs = await getDispatchLeadTimeMs(transaction, lockedBooking);
  const startAfter = addMilliseconds(lockedBooking.scheduledFor, -leadTimeMs);
  if (startAfter <= transaction.now) return startScheduledSearch(transaction, lockedBooking);
  return transaction.enqueueJob(startScheduledSearchJob, { bookingId: lockedBooking.id }, { startAfter });
}
