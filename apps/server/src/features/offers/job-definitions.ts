import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';
import { bookingJobPayloadSchema } from '../booking-records/job-definitions.ts';

export const startScheduledSearchJob = defineJob({
  name: 'start-scheduled-search',
  payloadSchema: bookingJobPayloadSchema,
});

export const continueSearchJob = defineJob({
  name: 'continue-driver-search',
  payloadSchema: bookingJobPayloadSchema.extend({ attemptAt: z.coerce.date() }),
});

export const rankWaitingBookingsJob = defineJob({
  name: 'rank-waiting-bookings',
  payloadSchema: z.object({ campusId: idSchema }),
  isSingleton: true,
});

export const warnUnmatchedRiderJob = defineJob({
  name: 'warn-unmatched-rider',
  payloadSchema: bookingJobPayloadSchema,
});
