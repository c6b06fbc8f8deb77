import { z } from 'zod';
import { tokenSchema } from '../credentials/schemas.ts';
import { SECOND_MS } from '../time/durations.ts';

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

/** A client reconnects after any close code except `unauthenticated` and `notFound`. */
export const SOCKET_CLOSE_CODES = {
  internalError: 1011,
  serviceRestart: 1012,
  invalidMessage: 4400,
  unauthenticated: 4401,
  notFound: 4404,
  authenticationTimeout: 4408,
  limitExceeded: 4429,
} as const;

/** The first message on every socket. A token in the URL would reach proxy logs. */
export const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: tokenSchema });

/** `version` is the stored version of the socket's snapshot, and is omitted if it has none. A stale client refetches. */
export const heartbeatMessageSchema = z.object({ type: z.literal('heartbeat'), version: z.int().optional() });
export type HeartbeatMessage = z.infer<typeof heartbeatMessageSchema>;
