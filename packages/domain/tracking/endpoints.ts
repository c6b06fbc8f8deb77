import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, type Endpoint } from '../api/endpoint.ts';

/** `url` is null unless the user is sharing the booking. */
export const getShareLinkEndpoint = {
  method: 'GET',
  url: '/api/bookings/:id/share-link',
  schema: { params: idParamsSchema, response: { 200: z.object({ url: z.string().nullable() }) } },
} as const satisfies Endpoint;

/** Returns the same link until it is revoked. */
export const createShareLinkEndpoint = {
  method: 'PUT',
  url: '/api/bookings/:id/share-link',
  schema: { params: idParamsSchema, response: { 200: z.object({ url: z.string() }) } },
} as const satisfies Endpoint;

export const revokeShareLinkEndpoint = {
  method: 'DELETE',
  url: '/api/bookings/:id/share-link',
  schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
