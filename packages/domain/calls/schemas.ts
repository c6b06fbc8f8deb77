import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { HEARTBEAT_INTERVAL_MS } from '../realtime/socket-protocol.ts';
import { SECOND_MS } from '../time/durations.ts';

export const RING_TIMEOUT_MS = 30 * SECOND_MS;
/** A participant responds to each socket heartbeat with a keep-alive message. */
export const CALL_KEEP_ALIVE_TIMEOUT_MS = 4 * HEARTBEAT_INTERVAL_MS;

/** The subset of `RTCConfiguration` that the server decides. */
export const iceConfigurationSchema = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(['relay', 'all']),
});
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

/** One participant's view of a call. `peerName` is the other participant's first name. */
export const callSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  peerName: z.string(),
  peerRole: createOpenEnumSchema(z.enum(['rider', 'driver'])),
});
export type Call = z.infer<typeof callSchema>;

export const callEndReasonSchema = z.enum(['hungUp', 'declined', 'noAnswer', 'dropped']);
export type CallEndReason = z.infer<typeof callEndReasonSchema>;
