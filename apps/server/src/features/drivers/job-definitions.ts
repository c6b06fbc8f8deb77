import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

/** Passes the offer and the waiting riders of a driver who was taken off duty to other drivers. */
export const reassignDriverBookingsJob = defineJob({
  name: 'reassign-driver-bookings',
  payloadSchema: z.object({ driverId: idSchema }),
});
