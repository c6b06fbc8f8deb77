import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { messageRequestSchema, messageSchema, pickupNoteSchema } from './schemas.ts';

/** The messages between the booking's payers and its current driver, in the order in which the server received them. */
export const listMessagesEndpoint = {
  method: 'GET',
  url: '/api/bookings/:id/messages',
  schema: { params: idParamsSchema, response: { 200: z.array(messageSchema) } },
} as const satisfies Endpoint;

/** The client generates `id`, so a replay stores and pushes one message. */
export const sendMessageEndpoint = {
  method: 'POST',
  url: '/api/bookings/:id/messages',
  schema: { params: idParamsSchema, body: messageRequestSchema, response: { 200: messageSchema } },
} as const satisfies Endpoint;

/** For the booker, until the pickup. A null `text` removes the note. */
export const setPickupNoteEndpoint = {
  method: 'PUT',
  url: '/api/bookings/:id/pickup-note',
  schema: {
    params: idParamsSchema,
    body: z.object({ text: pickupNoteSchema.nullable() }),
    response: { 200: bookingSchema },
  },
} as const satisfies Endpoint;
