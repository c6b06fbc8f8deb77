import { emptyResponseSchema, idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { ownReportSchema, problemReportSchema, riderReportSchema } from './schemas.ts';

/** The client generates the report's `id`, so a replay stores one report. */
export const reportProblemEndpoint = {
  method: 'POST',
  url: '/api/bookings/:id/problem-reports',
  schema: { params: idParamsSchema, body: problemReportSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const reportRiderEndpoint = {
  method: 'POST',
  url: '/api/driver/bookings/:id/problem-reports',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, body: riderReportSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

/** The caller's problem reports and debt disputes, newest first. */
export const listOwnReportsEndpoint = {
  method: 'GET',
  url: '/api/reports',
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(ownReportSchema) } },
} as const satisfies Endpoint;

export const getOwnReportEndpoint = {
  method: 'GET',
  url: '/api/reports/:id',
  schema: { params: idParamsSchema, response: { 200: ownReportSchema } },
} as const satisfies Endpoint;
