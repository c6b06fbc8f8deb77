import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';
import { bookingJobPayloadSchema } from '../booking-records/job-definitions.ts';

export const sendBookingReminderJob = defineJob({
  name: 'send-booking-reminder',
  payloadSchema: bookingJobPayloadSchema,
});

export const routineJobPayloadSchema = z.object({ routineId: idSchema, riderId: idSchema });

/**
 * Enqueued when a routine's booking ends as a no-show. It is a job because the campus lock is then held, and a routine
 * is guarded by its rider's lock, which must be taken before a campus.
 */
export const checkRoutineNoShowsJob = defineJob({
  name: 'check-routine-no-shows',
  payloadSchema: routineJobPayloadSchema,
});
