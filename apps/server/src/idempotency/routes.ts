import { resolveRequestEndpoint } from '@campus-ride/domain/idempotency/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../context.ts';
import type { App } from '../http/fastify-app.ts';
import { enforceRateLimit, type RateLimit } from '../rate-limits/consume-rate-limit.ts';
import { resolveRequest } from './request-outcomes.ts';

// Each call can store a row without a session. A whole campus may share one IP address.
const IP_ADDRESS_RATE_LIMIT: RateLimit = { name: 'request-resolutions', maxCount: 10_000, windowMs: HOUR_MS };

export function registerIdempotencyRoutes(app: App, { database, clock }: AppContext): void {
  app.route({
    ...resolveRequestEndpoint,
    handler: async ({ params, ip }) => {
      await enforceRateLimit(database, IP_ADDRESS_RATE_LIMIT, ip, clock.now());
      return { isApplied: await resolveRequest(database, params.id, clock.now()) };
    },
  });
}
