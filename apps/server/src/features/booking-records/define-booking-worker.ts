import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { JobDefinition } from '../../jobs/job-definition.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { lockCampusAndBooking } from './lock-booking.ts';

/** Runs `handleJob` in a transaction that holds the locks of the job's booking. */
export function defineBookingWorker<Payload extends { bookingId: string }>(
  job: JobDefinition<Payload>,
  handleJob: (transaction: TransactionContext, lockedBooking: BookingRow, payload: Payload) => Promise<void>,
): JobWorker {
  return defineWorker(job, (context, payload) =>
    runInTransaction(context, async (transaction) => {
      await handleJob(transaction, await lockCampusAndBooking(transaction.database, payload.bookingId), payload);
    }),
  );
}
