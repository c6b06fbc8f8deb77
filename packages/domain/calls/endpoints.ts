import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { callEndReasonSchema, callSchema, iceConfigurationSchema } from './schemas.ts';

/** A rider calls the booking's driver, and the driver calls the rider who made the booking. */
export const startCallEndpoint = {
  method: 'POST',
  url: '/api/calls',
  schema: {
    body: z.object({ id: idSchema, bookingId: idSchema }),
    response: { 200: z.object({ call: callSchema, iceConfiguration: iceConfigurationSchema }) },
  },
} as const satisfies Endpoint;

/** Finds a call that started ringing while the user's socket was closed. */
export const getIncomingCallEndpoint = {
  method: 'GET',
  url: '/api/calls/incoming',
  schema: { response: { 200: z.object({ call: callSchema.nullable() }) } },
} as const satisfies Endpoint;

/** The calls that the user missed and has not returned. A pickup, a new driver or the booking's end clears them. */
export const listMissedCallsEndpoint = {
  method: 'GET',
  url: '/api/calls/missed',
  schema: { response: { 200: z.array(callSchema) } },
} as const satisfies Endpoint;

export const answerCallEndpoint = {
  method: 'POST',
  url: '/api/calls/:id/answer',
  schema: { params: idParamsSchema, response: { 200: iceConfigurationSchema } },
} as const satisfies Endpoint;

export const endCallEndpoint = {
  method: 'POST',
  url: '/api/calls/:id/end',
  schema: {
    params: idParamsSchema,
    body: z.object({ reason: callEndReasonSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;
