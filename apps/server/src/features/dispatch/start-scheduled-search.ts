import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../bookings/booking-times.ts';
import { buildCancellationNotification } from '../bookings/cancellation-notification.ts';
import { notifyPayers } from '../bookings/notify-payers.ts';
import { listOpenBookings, listPayerIds } from '../bookings/queries.ts';
import { transitionBooking } from '../bookings/transition-booking.ts';
import { SEARCH_TIMEOUT_MS, startSearch } from './driver-search.ts';
import { dispatchScheduledBookingJob } from './job-definitions.ts';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;
/** Measured from the booked pickup time. */
const MAX_START_DELAY_MS = 10 * MINUTE_MS;

async function hasEarlierRide(database: Database, userId: string, pickupAt: Date): Promise<boolean> {
  const openBookings = await listOpenBookings(database, userId);
  return openBookings.some((booking) => booking.guestPhone === null && getPickupTime(booking) < pickupAt);
}

/** A group is not delayed for one of its members, and a guest is not delayed for their booker. */
async function hasAvailablePassenger(database: Database, booking: BookingRow): Promise<boolean> {
  if (booking.guestPhone !== null) return true;

  for (const payerId of await listPayerIds(database, booking.id)) {
    if (!(await hasEarlierRide(database, payerId, getPickupTime(booking)))) return true;
  }
  return false;
}

/** Starts the search of a scheduled booking that is due for dispatch, or postpones it until an earlier ride has ended. */
export async function startScheduledSearch(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { database, now } = transaction;
  const bookingId = lockedBooking.id;
  const pickupAt = getPickupTime(lockedBooking);
  const isOverdue = now >= addMilliseconds(pickupAt, MAX_START_DELAY_MS);

  if (await hasAvailablePassenger(database, lockedBooking)) {
    // A late start still gets a full search. An overdue booking keeps its past deadline, and so ends as `noDriver`.
    const timeoutAt = addMilliseconds(now, SEARCH_TIMEOUT_MS);
    await startSearch(transaction, lockedBooking, isOverdue || pickupAt > timeoutAt ? pickupAt : timeoutAt);
  } else if (isOverdue) {
    await transitionBooking(transaction, lockedBooking, { type: 'cancel', reason: 'earlierRide' });
    await notifyPayers(transaction, bookingId, buildCancellationNotification(lockedBooking, 'earlierRide'));
  } else {
    const startAfter = addMilliseconds(now, RETRY_INTERVAL_MS);
    await transaction.enqueueJob(dispatchScheduledBookingJob, { bookingId }, { startAfter });
  }
}
