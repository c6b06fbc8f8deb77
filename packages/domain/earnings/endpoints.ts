import type { Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { earningsPeriodSchema, earningsSchema, earningsTripSchema } from './schemas.ts';

export const getEarningsEndpoint = {
  method: 'GET',
  url: '/api/driver/earnings',
  config: { access: 'driver' },
  schema: { response: { 200: earningsSchema } },
} as const satisfies Endpoint;

/** Newest first. */
export const listEarningsTripsEndpoint = {
  method: 'GET',
  url: '/api/driver/earnings/trips',
  config: { access: 'driver' },
  schema: {
    querystring: pageQuerySchema.extend({ period: earningsPeriodSchema }),
    response: { 200: createPageSchema(earningsTripSchema) },
  },
} as const satisfies Endpoint;
