import { z } from 'zod';
import { emptyResponseSchema, idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { campusConfigSchema, configEditSchema, stopDetailsSchema } from '../campus-config/schemas.ts';
import { campusParamsSchema, idempotentBodySchema, reasonBodySchema } from './common.ts';

export const campusRecordParamsSchema = campusParamsSchema.extend({ id: idSchema });

const affectedBookingSchema = z.object({
  id: idSchema,
  supportReference: z.string(),
  pickupAt: timestampSchema,
  pickupName: z.string(),
  dropOffName: z.string(),
});
export type AffectedBooking = z.infer<typeof affectedBookingSchema>;

export const affectedBookingsSchema = z.object({ bookings: z.array(affectedBookingSchema) });

export const getCampusConfigEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/config',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: campusConfigSchema } },
} as const satisfies Endpoint;

/** Responds with the bookings that are outside new service hours. They are kept. */
export const editCampusConfigEndpoint = {
  method: 'PATCH',
  url: '/api/console/campuses/:campusId/config',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: configEditSchema.extend(reasonBodySchema.shape),
    response: { 200: affectedBookingsSchema },
  },
} as const satisfies Endpoint;

/** An unknown `id` adds a stop. */
export const saveStopEndpoint = {
  method: 'PUT',
  url: '/api/console/campuses/:campusId/stops/:id',
  config: { access: 'admin' },
  schema: {
    params: campusRecordParamsSchema,
    body: stopDetailsSchema.extend(idempotentBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const removeStopEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/stops/:id/remove',
  config: { access: 'admin' },
  schema: { params: campusRecordParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
