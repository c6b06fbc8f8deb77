import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

export const bookingJobPayloadSchema = z.object({ bookingId: idSchema });

/** A job because it locks bookings, and its cause holds a wallet's lock, which comes later in the lock order. */
export const announceExpectedCashJob = defineJob({
  name: 'announce-expected-cash',
  payloadSchema: z.object({ userId: idSchema }),
});

/** Enqueued when a guest booking gets a driver, when its cash due changes, and when it ends without a completed ride. */
export const sendGuestSmsJob = defineJob({ name: 'send-guest-sms', payloadSchema: bookingJobPayloadSchema });

/** Enqueued when a booking loses its driver or ends. */
export const endBookingCallsJob = defineJob({ name: 'end-booking-calls', payloadSchema: bookingJobPayloadSchema });
