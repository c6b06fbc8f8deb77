import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { savedTripRequestSchema, savedTripSchema } from './schemas.ts';

/** The caller's saved trips on one campus, newest first. */
export const listSavedTripsEndpoint = {
  method: 'GET',
  url: '/api/saved-trips',
  schema: { querystring: z.object({ campusId: idSchema }), response: { 200: z.array(savedTripSchema) } },
} as const satisfies Endpoint;

/** Returns the existing saved trip if one has the same `id`, or the same locations and options. */
export const saveTripEndpoint = {
  method: 'POST',
  url: '/api/saved-trips',
  schema: { body: savedTripRequestSchema, response: { 200: savedTripSchema } },
} as const satisfies Endpoint;

export const deleteSavedTripEndpoint = {
  method: 'DELETE',
  url: '/api/saved-trips/:id',
  schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
