import { z } from 'zod';
import type { StoredValue } from '../storage/local-store';

const unresolvedRequestSchema = z.object({
  id: z.string(),
  /** For example `createBooking`. */
  operation: z.string(),
  /** Equal only for identical requests of `operation`. */
  inputHash: z.string(),
  /** Starts the sentence "… went through." Null if the outcome matters only to the screen that sent the request. */
  subject: z.string().nullable(),
  /** True if success ends the session, so that the request must outlive it. */
  endsSession: z.boolean(),
  /** By the server's clock. */
  sentAtMs: z.number(),
});
export type UnresolvedRequest = z.infer<typeof unresolvedRequestSchema>;

/** Each request is stored from just before it is sent until its outcome is known, which may be after a restart. */
export const UNRESOLVED_REQUESTS: StoredValue<UnresolvedRequest[]> = {
  key: 'unresolvedRequests',
  schema: z.array(unresolvedRequestSchema),
  defaultValue: [],
};
