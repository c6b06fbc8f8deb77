import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

export const bookingJobPayloadSchema = z.object({ bookingId: idSchema });

/** A job because it locks bookings, and its cause holds a wallet's lock, which comes later in the lock order. */
export const announceExpectedCashJob = defineJob({
  name: 'announce-expected-cash',
  payloadSchema: z.object({ userId: idSchema }),
});

/**
 * Enqueued when a guest booking gets a driver, when its cash due changes, and when it ends without a completed ride.
 * It is a job because the SMS links to the server's public URL, which the operator's CLI does not know.
 */
export const sendGuestSmsJob = defineJob({ name: 'send-guest-sms', payloadSchema: bookingJobPayloadSchema });
