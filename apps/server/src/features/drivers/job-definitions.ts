import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

/** Passes the offer and the waiting riders of a driver who was taken off duty to other drivers. */
export const reassignDriverBookingsJob = defineJob({
  name: 'reassign-driver-bookings',
  payloadSchema: z.object({ driverId: idSchema }),
});

/**
 * Enqueued when the balance of one of the driver's wallet payers changes. It is a job because the wallet's lock is then
 * held, and a driver's row must be locked before a wallet.
 */
export const publishDriverStateJob = defineJob({
  name: 'publish-driver-state',
  payloadSchema: z.object({ driverId: idSchema }),
});
