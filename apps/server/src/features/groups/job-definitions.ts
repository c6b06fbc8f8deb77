import { defineJob } from '../../jobs/job-definition.ts';
import { bookingJobPayloadSchema } from '../bookings/job-definitions.ts';

export const expireGroupInvitesJob = defineJob({
  name: 'expire-group-invites',
  payloadSchema: bookingJobPayloadSchema,
});

export const expireGroupRequoteJob = defineJob({
  name: 'expire-group-requote',
  payloadSchema: bookingJobPayloadSchema,
});
