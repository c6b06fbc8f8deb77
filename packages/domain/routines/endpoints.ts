import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { bookedRideActionSchema, routineRequestSchema, routineSchema, routineStatusSchema } from './schemas.ts';

/** The caller's routines on every campus, by time of day. */
export const listRoutinesEndpoint = {
  method: 'GET',
  url: '/api/routines',
  schema: { response: { 200: z.array(routineSchema) } },
} as const satisfies Endpoint;

/** Creates the routine with the client-generated `id`, or replaces its settings. */
export const saveRoutineEndpoint = {
  method: 'PUT',
  url: '/api/routines/:id',
  schema: { params: idParamsSchema, body: routineRequestSchema, response: { 200: routineSchema } },
} as const satisfies Endpoint;

export const setRoutineStatusEndpoint = {
  method: 'PUT',
  url: '/api/routines/:id/status',
  schema: {
    params: idParamsSchema,
    body: z.object({ status: routineStatusSchema, bookedRideAction: bookedRideActionSchema.optional() }),
    response: { 200: routineSchema },
  },
} as const satisfies Endpoint;

/** `rideAt` names one of the routine's `dates`. A booked ride is cancelled. */
export const skipRoutineRideEndpoint = {
  method: 'POST',
  url: '/api/routines/:id/skip',
  schema: { params: idParamsSchema, body: z.object({ rideAt: timestampSchema }), response: { 200: routineSchema } },
} as const satisfies Endpoint;

/** Undoes a skip, or retries a date that is `notBooked`. */
export const restoreRoutineRideEndpoint = {
  method: 'POST',
  url: '/api/routines/:id/restore',
  schema: skipRoutineRideEndpoint.schema,
} as const satisfies Endpoint;

export const deleteRoutineEndpoint = {
  method: 'DELETE',
  url: '/api/routines/:id',
  schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
