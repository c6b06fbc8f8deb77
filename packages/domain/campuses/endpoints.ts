import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { campusMapSchema, campusSchema, campusSummarySchema } from './schemas.ts';

/** Lists the live campuses. */
export const listCampusesEndpoint = {
  method: 'GET',
  url: '/api/campuses',
  schema: { response: { 200: z.array(campusSummarySchema) } },
} as const satisfies Endpoint;

export const getCampusEndpoint = {
  method: 'GET',
  url: '/api/campuses/:id',
  schema: { params: idParamsSchema, response: { 200: campusSchema } },
} as const satisfies Endpoint;

/** Always returns the current map. The response is cacheable without limit if `version` is the current version. */
export const getCampusMapEndpoint = {
  method: 'GET',
  url: '/api/campuses/:id/map',
  schema: {
    params: idParamsSchema,
    querystring: z.object({
      version: z.coerce.number<number>().pipe(z.int32()),
      buildings: z.enum(['include', 'omit']).default('include'),
    }),
    response: { 200: campusMapSchema },
  },
} as const satisfies Endpoint;
