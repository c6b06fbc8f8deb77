import { defineJob } from '../../jobs/job-definition.ts';
import { bookingJobPayloadSchema } from '../bookings/job-definitions.ts';

export const dispatchScheduledBookingJob = defineJob({
  name: 'dispatch-scheduled-booking',
  payloadSchema: bookingJobPayloadSchema,
});

export const continueSearchJob = defineJob({ name: 'continue-driver-search', payloadSchema: bookingJobPayloadSchema });

export const warnUnmatchedRiderJob = defineJob({
  name: 'warn-unmatched-rider',
  payloadSchema: bookingJobPayloadSchema,
});
