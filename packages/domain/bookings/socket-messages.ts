import { z } from 'zod';
import { heartbeatMessageSchema } from '../realtime/socket-protocol.ts';
import { bookingSchema } from './schemas.ts';

/** The server sends a snapshot on connect and after each change. */
export const bookingServerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snapshot'), booking: bookingSchema }),
  heartbeatMessageSchema,
]);
export type BookingServerMessage = z.infer<typeof bookingServerMessageSchema>;
