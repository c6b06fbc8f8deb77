import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

/** Enqueues itself again for as long as the ride is active. */
export const monitorRideJob = defineJob({
  name: 'check-position-timeouts',
  payloadSchema: z.object({
    rideId: idSchema,
    /** Absent from a job that version 1.0 queued. */
    dueAt: z.coerce.date().optional(),
  }),
});
