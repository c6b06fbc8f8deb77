import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

/**
 * Enqueued when the balance of one of the driver's wallet payers changes. It is a job because the wallet's lock is then
 * held, and a driver's row must be locked before a wallet.
 */
export const publishDriverStateJob = defineJob({
  name: 'publish-driver-state',
  payloadSchema: z.object({ driverId: idSchema }),
});
