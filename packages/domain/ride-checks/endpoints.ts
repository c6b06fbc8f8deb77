import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';

/** A passenger of booking `id` says that they are OK. It also answers the booking's earlier checks, but no later one. */
export const answerRideCheckEndpoint = {
  method: 'POST',
  url: '/api/bookings/:id/ride-check-answer',
  schema: { params: idParamsSchema, body: z.object({ rideCheckId: idSchema }), response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
