import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { chargeStatusSchema } from '../bookings/schemas.ts';
import { refundBearerSchema } from '../corrections/schemas.ts';
import { pesewasSchema, remainderMethodSchema } from '../fares/schemas.ts';
import { enteredDateSchema } from '../time/date-schemas.ts';
import { campusParamsSchema, idempotentBodySchema, reasonBodySchema } from './common.ts';
import {
  bookingSummarySchema,
  correctionSchema,
  incidentSummarySchema,
  personSchema,
  timedPositionSchema,
  timelineItemSchema,
} from './records.ts';

const bookingListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['ended', 'open', 'cancelled', 'noDriver']).default('ended'),
  /** The day on which a booking ended, or for `open`, the day of its pickup. */
  date: enteredDateSchema.optional(),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

/** Open bookings are listed by earliest pickup, and the others by latest end. */
export const listCampusBookingsEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/bookings',
  config: { access: 'dispatcher' },
  schema: {
    params: campusParamsSchema,
    querystring: bookingListQuerySchema,
    response: { 200: createPageSchema(bookingSummarySchema) },
  },
} as const satisfies Endpoint;

const payerChargeSchema = z.object({
  userId: idSchema,
  payerName: z.string(),
  hasAccount: z.boolean(),
  status: chargeStatusSchema,
  remainderMethod: remainderMethodSchema,
  passCoverPesewas: z.int(),
  amountDuePesewas: z.int(),
  refundedPesewas: z.int(),
  isRefundable: z.boolean(),
  isWalletDebited: z.boolean(),
});
export type PayerCharge = z.infer<typeof payerChargeSchema>;

const smsStatusSchema = z.object({
  id: idSchema,
  recipient: z.string(),
  status: z.enum(['queued', 'sent', 'delivered', 'failed']),
  createdAt: timestampSchema,
});
export type SmsStatusView = z.infer<typeof smsStatusSchema>;

const bookingDetailsSchema = z.object({
  booking: bookingSummarySchema,
  isShared: z.boolean(),
  routePolyline: z.string(),
  /** Oldest first, as is `timeline`. */
  carTrack: z.array(timedPositionSchema),
  timeline: z.array(timelineItemSchema),
  people: z.array(personSchema),
  smsStatuses: z.array(smsStatusSchema),
  charges: z.array(payerChargeSchema),
  earnings: z.object({ grossPesewas: z.int(), commissionPesewas: z.int() }),
  corrections: z.array(correctionSchema),
  incidents: z.array(incidentSummarySchema),
});
export type BookingDetails = z.infer<typeof bookingDetailsSchema>;

export const getBookingDetailsEndpoint = {
  method: 'GET',
  url: '/api/console/bookings/:id',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, response: { 200: bookingDetailsSchema } },
} as const satisfies Endpoint;

const candidateDriverSchema = z.object({
  id: idSchema,
  name: z.string(),
  plate: z.string(),
  pickupSeconds: z.int(),
  isIdle: z.boolean(),
});
export type CandidateDriver = z.infer<typeof candidateDriverSchema>;

/** The online drivers whose car can take the booking, soonest first. */
export const listCandidateDriversEndpoint = {
  method: 'GET',
  url: '/api/console/bookings/:id/candidate-drivers',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, response: { 200: z.array(candidateDriverSchema) } },
} as const satisfies Endpoint;

const bookingAction = {
  method: 'POST',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const;

const driverActionSchema = { ...bookingAction.schema, body: reasonBodySchema.extend({ driverId: idSchema }) };

export const offerBookingEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/offer',
  schema: driverActionSchema,
} as const satisfies Endpoint;

/** Changes nothing once the booking has left `driverId`, so that a repeat cannot take it from its next driver. */
export const rematchBookingEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/rematch',
  schema: driverActionSchema,
} as const satisfies Endpoint;

export const startTripEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/start',
} as const satisfies Endpoint;

export const completeTripEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/complete',
} as const satisfies Endpoint;

export const cancelAnyBookingEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/cancel',
} as const satisfies Endpoint;

/** Without `amountPesewas`, refunds all that is left. A repeat with the same `id` moves no more money. */
export const refundFareEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/refunds',
  schema: {
    ...bookingAction.schema,
    body: idempotentBodySchema.extend({
      payerId: idSchema,
      amountPesewas: pesewasSchema.optional(),
      borneBy: refundBearerSchema,
    }),
  },
} as const satisfies Endpoint;

export const confirmFareCashEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/confirm-cash',
  config: { access: 'admin' },
  schema: { ...bookingAction.schema, body: idempotentBodySchema },
} as const satisfies Endpoint;

export const reverseFareDebitEndpoint = {
  ...bookingAction,
  url: '/api/console/bookings/:id/reverse-debit',
  config: { access: 'admin' },
  schema: { ...bookingAction.schema, body: idempotentBodySchema.extend({ payerId: idSchema }) },
} as const satisfies Endpoint;
