import { ApiError } from '@campus-ride/domain/api/api-error';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { AppConfig } from '../context.ts';
import type { App } from './fastify-app.ts';
import { isPublicRequest, isStaffRequest } from './register-access-control.ts';

export const MAX_USER_REQUESTS_PER_MINUTE = 600;

// A whole campus may share one IP address.
const MAX_ADDRESS_REQUESTS_PER_MINUTE = 30_000;

function getRateLimitKey(request: FastifyRequest): string {
  if (isPublicRequest(request)) return request.ip;
  return isStaffRequest(request) ? request.staff.id : request.user.id;
}

/** Counts in this process's memory. The limits that guard sign-in or cost money are in the database. */
export async function registerRequestRateLimit(app: App, config: AppConfig): Promise<void> {
  await app.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    keyGenerator: getRateLimitKey,
    max: (request) => (isPublicRequest(request) ? MAX_ADDRESS_REQUESTS_PER_MINUTE : config.maxUserRequestsPerMinute),
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('RATE_LIMITED', `request rate exceeds ${max} per minute`, {
        retryAfterSeconds: Math.ceil(ttl / SECOND_MS),
      }),
  });
}
