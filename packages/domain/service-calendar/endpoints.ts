import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { pickupAvailabilitySchema, serviceCalendarSchema } from './schemas.ts';

export const getServiceCalendarEndpoint = {
  method: 'GET',
  url: '/api/campuses/:id/service-calendar',
  schema: { params: idParamsSchema, response: { 200: serviceCalendarSchema } },
} as const satisfies Endpoint;

/** Covers the booking window. */
export const listFullSlotsEndpoint = {
  method: 'GET',
  url: '/api/campuses/:id/full-slots',
  schema: { params: idParamsSchema, response: { 200: pickupAvailabilitySchema.shape.fullSlots } },
} as const satisfies Endpoint;
