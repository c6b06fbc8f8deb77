import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';
import { bookingJobPayloadSchema } from '../booking-records/job-definitions.ts';

export const expireGroupInvitesJob = defineJob({
  name: 'expire-group-invites',
  payloadSchema: bookingJobPayloadSchema,
});

/** `seatCount` identifies the re-quote, because each one has fewer seats than the previous one. */
export const expireGroupRequoteJob = defineJob({
  name: 'expire-group-requote',
  payloadSchema: bookingJobPayloadSchema.extend({ seatCount: z.int() }),
});
