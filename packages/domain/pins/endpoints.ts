import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { locationReferenceSchema, tripLocationSchema } from '../campuses/trip-location.ts';
import { pinLabelSchema, pinRequestSchema, pinSchema } from './schemas.ts';

/** Checks a location and names it without storing it. Fails with PIN_OFF_CAMPUS, PIN_FAR_FROM_ROAD or STOP_UNAVAILABLE. */
export const resolveLocationEndpoint = {
  method: 'POST',
  url: '/api/locations/resolve',
  schema: {
    body: z.object({ campusId: idSchema, location: locationReferenceSchema }),
    response: { 200: tripLocationSchema },
  },
} as const satisfies Endpoint;

/** Lists the user's pins on every campus, newest first. */
export const listPinsEndpoint = {
  method: 'GET',
  url: '/api/pins',
  schema: { response: { 200: z.array(pinSchema) } },
} as const satisfies Endpoint;

/** The client generates `id`, so a replay returns the first result. */
export const createPinEndpoint = {
  method: 'POST',
  url: '/api/pins',
  schema: { body: pinRequestSchema, response: { 200: pinSchema } },
} as const satisfies Endpoint;

export const renamePinEndpoint = {
  method: 'PATCH',
  url: '/api/pins/:id',
  schema: { params: idParamsSchema, body: z.object({ label: pinLabelSchema }), response: { 200: pinSchema } },
} as const satisfies Endpoint;

export const deletePinEndpoint = {
  method: 'DELETE',
  url: '/api/pins/:id',
  schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
