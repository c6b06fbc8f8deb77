import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { sosEventSchema, sosReportSchema } from './schemas.ts';

/**
 * Each press has its own id. The first report of an id logs the event and sends its SMS messages. A later report adds
 * a newer position, `wasComposerOpened` or `isMarkedSafe`, which also ends every earlier press.
 */
export const reportSosEndpoint = {
  method: 'PUT',
  url: '/api/sos-events/:id',
  schema: { params: idParamsSchema, body: sosReportSchema, response: { 200: sosEventSchema } },
} as const satisfies Endpoint;

export const getSosEventEndpoint = {
  method: 'GET',
  url: '/api/sos-events/:id',
  schema: { params: idParamsSchema, response: { 200: sosEventSchema } },
} as const satisfies Endpoint;

export const getOpenSosEventEndpoint = {
  method: 'GET',
  url: '/api/sos-events/open',
  schema: { response: { 200: z.object({ event: sosEventSchema.nullable() }) } },
} as const satisfies Endpoint;

export const listSosEventsEndpoint = {
  method: 'GET',
  url: '/api/sos-events',
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(sosEventSchema) } },
} as const satisfies Endpoint;
