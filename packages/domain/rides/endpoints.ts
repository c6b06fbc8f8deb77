import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { rideQuerySchema, rideViewSchema } from './schemas.ts';

/** The snapshot of `/ride/{id}`, for polling. NOT_FOUND once the booking has left the ride. */
export const getRideEndpoint = {
  method: 'GET',
  url: '/api/rides/:id',
  schema: { params: idParamsSchema, querystring: rideQuerySchema, response: { 200: rideViewSchema } },
} as const satisfies Endpoint;
