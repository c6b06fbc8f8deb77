import { z } from 'zod';
import { idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { gpsFixSchema, MAX_FIXES_PER_REPORT, nearbyCarSchema, positionReportResultSchema } from './schemas.ts';

/** `fixes` may be in any order. A fix counts as a report even if a newer or more accurate position is kept. */
export const reportPositionEndpoint = {
  method: 'POST',
  url: '/api/driver/positions',
  config: { access: 'driver' },
  schema: {
    body: z.object({ fixes: z.array(gpsFixSchema).min(1).max(MAX_FIXES_PER_REPORT) }),
    response: { 200: positionReportResultSchema },
  },
} as const satisfies Endpoint;

/** Lists a bounded number of the campus's on-duty cars: those nearest to the stop `stopId`, when it is given. */
export const listNearbyCarsEndpoint = {
  method: 'GET',
  url: '/api/campuses/:id/nearby-cars',
  schema: {
    params: idParamsSchema,
    querystring: z.object({ stopId: idSchema.optional() }),
    response: { 200: z.object({ cars: z.array(nearbyCarSchema) }) },
  },
} as const satisfies Endpoint;
