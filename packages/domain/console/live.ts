import { z } from 'zod';
import { idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { carPositionSchema } from '../drivers/schemas.ts';
import { serviceCalendarSchema } from '../service-calendar/schemas.ts';
import { campusParamsSchema } from './common.ts';
import { bookingSummarySchema } from './records.ts';

const liveCarSchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  plate: z.string(),
  /** Null until the driver's first report. */
  position: carPositionSchema.nullable(),
  /** False while the car gets no offers because its position is stale or far from any road. */
  isOnline: z.boolean(),
  isIdle: z.boolean(),
  occupiedSeatCount: z.int(),
});
export type LiveCar = z.infer<typeof liveCarSchema>;

const liveBookingSchema = bookingSummarySchema.extend({
  /** Null unless an online car is on its way to the pickup. */
  pickupEtaSeconds: z.int().nullable(),
});
export type LiveBooking = z.infer<typeof liveBookingSchema>;

const liveStateSchema = z.object({
  generatedAt: timestampSchema,
  /** The cars that are on duty. */
  cars: z.array(liveCarSchema),
  /** In progress. This and `upcomingBookings` are ordered by pickup time. */
  activeBookings: z.array(liveBookingSchema),
  /** Due within the hour, and not dispatched yet. */
  upcomingBookings: z.array(bookingSummarySchema),
  /** From booking to the car's arrival, over the last hour's rides now. Null if there were none. */
  medianWaitSeconds: z.int().nullable(),
  completedTodayCount: z.int(),
});
export type LiveState = z.infer<typeof liveStateSchema>;

export const getLiveStateEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/live',
  config: { access: 'dispatcher' },
  schema: { params: campusParamsSchema, response: { 200: liveStateSchema } },
} as const satisfies Endpoint;

export const getOpeningTimesEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/opening-times',
  config: { access: 'dispatcher' },
  schema: { params: campusParamsSchema, response: { 200: serviceCalendarSchema } },
} as const satisfies Endpoint;
