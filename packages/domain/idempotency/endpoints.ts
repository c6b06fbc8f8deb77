import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { DAY_MS } from '../time/durations.ts';

/** After this long, the server can no longer tell whether a request was applied. */
export const REQUEST_OUTCOME_RETENTION_MS = 7 * DAY_MS;

/**
 * Tells whether the request with the client-generated `id` was applied. The answer is final: if that request is still
 * in flight, it will fail with ID_CONFLICT. Public, because sign-in and account deletion leave no session to ask with.
 */
export const resolveRequestEndpoint = {
  method: 'POST',
  url: '/api/requests/:id/resolve',
  config: { access: 'public' },
  schema: { params: idParamsSchema, response: { 200: z.object({ isApplied: z.boolean() }) } },
} as const satisfies Endpoint;
