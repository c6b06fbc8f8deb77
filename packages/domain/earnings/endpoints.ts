import type { Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { earningsPeriodSchema, earningsSchema, earningsTripSchema, weekQuerySchema } from './schemas.ts';

export const getEarningsEndpoint = {
  method: 'GET',
  url: '/api/driver/earnings',
  config: { access: 'driver' },
  schema: { querystring: weekQuerySchema, response: { 200: earningsSchema } },
} as const satisfies Endpoint;

/** Newest first. `weeksAgo` applies only to the period `week`. */
export const listEarningsTripsEndpoint = {
  method: 'GET',
  url: '/api/driver/earnings/trips',
  config: { access: 'driver' },
  schema: {
    querystring: pageQuerySchema.extend({ ...weekQuerySchema.shape, period: earningsPeriodSchema }),
    response: { 200: createPageSchema(earningsTripSchema) },
  },
} as const satisfies Endpoint;
