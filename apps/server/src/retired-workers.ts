import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { runInTransaction } from './database/run-in-transaction.ts';
import { endBookingCalls } from './features/call-records/end-calls.ts';
import { endDriverDuty } from './features/driver-actions/driver-duty.ts';
import { defineJob } from './jobs/job-definition.ts';
import { defineWorker, type JobWorker } from './jobs/job-worker.ts';

const endBookingCallsJob = defineJob({ name: 'end-booking-calls', payloadSchema: z.object({ bookingId: idSchema }) });

const reassignDriverBookingsJob = defineJob({
  name: 'reassign-driver-bookings',
  payloadSchema: z.object({ driverId: idSchema }),
});

/** Nothing enqueues these jobs, but the database of an earlier release can still hold them. */
export const retiredWorkers: JobWorker[] = [
  defineWorker(endBookingCallsJob, (context, { bookingId }) =>
    runInTransaction(context, (transaction) => endBookingCalls(transaction, bookingId)),
  ),
  defineWorker(reassignDriverBookingsJob, (context, { driverId }) =>
    runInTransaction(context, (transaction) => endDriverDuty(transaction, driverId)),
  ),
];
