import { emptyResponseSchema, idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { riderReportSchema } from './schemas.ts';

export const reportRiderEndpoint = {
  method: 'POST',
  url: '/api/driver/bookings/:id/problem-reports',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, body: riderReportSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
