import { idSchema } from '@campus-ride/domain/api/endpoint';
import { defineJob } from '../../jobs/job-definition.ts';
import { bookingJobPayloadSchema } from '../booking-records/job-definitions.ts';

const payloadSchema = bookingJobPayloadSchema.extend({ rideCheckId: idSchema });

export const escalateRideCheckJob = defineJob({ name: 'escalate-ride-check', payloadSchema });

/** A job, because the SMS holds a link and a transaction does not know the server's address. */
export const sendRideCheckSmsJob = defineJob({ name: 'send-ride-check-sms', payloadSchema });
