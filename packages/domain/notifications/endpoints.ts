import { z } from 'zod';
import { emptyResponseSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { notificationSchema, pushRegistrationSchema } from './schemas.ts';

/** Newest first. */
export const listNotificationsEndpoint = {
  method: 'GET',
  url: '/api/notifications',
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(notificationSchema) } },
} as const satisfies Endpoint;

/** Marks `newestId` and every older notification as read. */
export const markNotificationsReadEndpoint = {
  method: 'POST',
  url: '/api/notifications/read',
  schema: { body: z.object({ newestId: idSchema }), response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

/** The token is deleted with the session that registered it. */
export const registerPushTokenEndpoint = {
  method: 'PUT',
  url: '/api/push-token',
  schema: { body: pushRegistrationSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
