import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';

const rideCheckReasonSchema = z.enum(['stationary', 'delay', 'deviation', 'earlyDropOff', 'unverifiedDropOff']);
export type RideCheckReason = z.infer<typeof rideCheckReasonSchema>;

/** Asks a booking's passengers whether they are safe. */
export const rideCheckSchema = z.object({
  id: idSchema,
  reason: createOpenEnumSchema(rideCheckReasonSchema),
  createdAt: timestampSchema,
  /** True once the lack of an answer has opened an incident. */
  isEscalated: z.boolean(),
});
export type RideCheck = z.infer<typeof rideCheckSchema>;
