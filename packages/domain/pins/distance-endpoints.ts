import { z } from 'zod';
import { idSchema, type Endpoint } from '../api/endpoint.ts';
import { locationReferenceSchema } from '../campuses/trip-location.ts';

const distancesRequestSchema = z.object({ campusId: idSchema, origin: locationReferenceSchema });
export type DistancesRequest = z.infer<typeof distancesRequestSchema>;

/** Driving distances in metres, by the id of a stop or a pin. An unroutable destination is omitted. */
const distancesByIdSchema = z.record(z.string(), z.int());
export type DistancesById = z.infer<typeof distancesByIdSchema>;

/** A read of the distances from `origin` to each stop and each of the user's pins. POST keeps a pin out of the URL. */
export const listDistancesEndpoint = {
  method: 'POST',
  url: '/api/locations/distances',
  schema: { body: distancesRequestSchema, response: { 200: distancesByIdSchema } },
} as const satisfies Endpoint;
