import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { JobWorker } from '../../jobs/job-worker.ts';
import { pickupTimeExpression, selectBookingsAwaitingPickup } from '../booking-records/awaiting-pickup.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { STALE_PICKUP_AGE_MS } from '../booking-records/stale-pickups.ts';
import { cancelBookings } from './cancel-bookings.ts';

// Bounds the time for which one transaction holds the campus lock.
const BATCH_SIZE = 100;

function selectStaleBookings(database: Database, now: Date): ReturnType<typeof selectBookingsAwaitingPickup> {
  const cutoff = addMilliseconds(now, -STALE_PICKUP_AGE_MS);
  return selectBookingsAwaitingPickup(database).where(pickupTimeExpression, '<', cutoff);
}

/** Returns false if no booking was stale. */
async function endNextBatch(context: CoreContext): Promise<boolean> {
  const oldestBooking = await selectStaleBookings(context.database, context.clock.now()).limit(1).executeTakeFirst();
  if (!oldestBooking) return false;

  await runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await lockCampus(database, oldestBooking.campusId);
    const bookings = await selectStaleBookings(database, now)
      .where('campusId', '=', oldestBooking.campusId)
      .limit(BATCH_SIZE)
      .execute();
    await cancelBookings(transaction, bookings, { reason: 'expired' });
  });
  return true;
}

/** Ends the bookings that an outage left waiting. A trip with a rider aboard stays open. */
export async function endStaleBookings(context: CoreContext): Promise<void> {
  let hasEndedBookings = true;
  while (hasEndedBookings) hasEndedBookings = await endNextBatch(context);
}

/**
 * After an outage every overdue job runs at once. Ending the stale bookings before each job of `worker` keeps it from
 * offering yesterday's pickup, or from sending its riders news of it.
 */
export function endStaleBookingsBefore(worker: JobWorker): JobWorker {
  return {
    ...worker,
    async handleJob(context, payload): Promise<void> {
      await endStaleBookings(context);
      await worker.handleJob(context, payload);
    },
  };
}
