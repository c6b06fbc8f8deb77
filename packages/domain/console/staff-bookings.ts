import { z } from 'zod';
import { idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { guestSchema } from '../bookings/schemas.ts';
import { tripLocationSchema } from '../campuses/trip-location.ts';
import { MAX_SEAT_COUNT, pesewasSchema } from '../fares/schemas.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { nameSchema } from '../text/text-schema.ts';
import { campusParamsSchema, reasonBodySchema } from './common.ts';

/** Each car sends its own SMS, and those of six cars stay within the hourly cap on guest SMS after a rematch. */
export const MAX_OFF_CAMPUS_SEAT_COUNT = 24;
/** In a straight line from the campus's nearest stop. */
export const MAX_OFF_CAMPUS_PICKUP_METERS = 4000;

const stopPickupSchema = z.object({ kind: z.literal('stop'), stopId: idSchema });
const offCampusPickupSchema = coordinatesSchema.extend({ kind: z.literal('offCampus'), name: nameSchema });
export type OffCampusPickup = z.infer<typeof offCampusPickupSchema>;

const staffTripSchema = z
  .object({
    pickup: z.discriminatedUnion('kind', [stopPickupSchema, offCampusPickupSchema]),
    dropOffStopId: idSchema,
    seatCount: z.int().min(1).max(MAX_OFF_CAMPUS_SEAT_COUNT),
    /** Ignored for an off-campus group, which is never pooled. */
    isShared: z.boolean(),
    /** Null for a ride now. */
    scheduledFor: timestampSchema.nullable(),
  })
  .refine(({ pickup, seatCount }) => pickup.kind === 'offCampus' || seatCount <= MAX_SEAT_COUNT, {
    path: ['seatCount'],
    error: `seatCount must be at most ${MAX_SEAT_COUNT} for a pickup on campus`,
  });
export type StaffTrip = z.infer<typeof staffTripSchema>;

const carFareSchema = z.object({ seatCount: z.int(), farePesewas: z.int() });

const staffQuoteSchema = z.object({ routePolyline: z.string(), farePesewas: z.int(), cars: z.array(carFareSchema) });
export type StaffQuote = z.infer<typeof staffQuoteSchema>;

export const staffBookingRequestSchema = z.object({
  id: idSchema,
  trip: staffTripSchema,
  passenger: guestSchema,
  /** Books without the account that has `passenger.phone`, which may be the number's previous holder's. */
  isAccountIgnored: z.boolean(),
});
export type StaffBookingRequest = z.infer<typeof staffBookingRequestSchema>;

const staffBookingSchema = z.object({
  /** The account's name, if `hasAccount`. */
  passengerName: z.string(),
  hasAccount: z.boolean(),
  pickup: tripLocationSchema,
  dropOff: tripLocationSchema,
  scheduledFor: timestampSchema.nullable(),
  cars: z.array(carFareSchema.extend({ bookingId: idSchema, supportReference: z.string() })),
});
export type StaffBooking = z.infer<typeof staffBookingSchema>;

export const quoteStaffTripEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/quotes',
  config: { access: 'dispatcher' },
  schema: { params: campusParamsSchema, body: staffTripSchema, response: { 200: staffQuoteSchema } },
} as const satisfies Endpoint;

/** `accountName` is null unless a booking for `phone` would go to an account. */
export const lookUpPassengerEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/passenger-lookups',
  config: { access: 'dispatcher' },
  schema: {
    params: campusParamsSchema,
    body: z.object({ phone: phoneSchema }),
    response: { 200: z.object({ accountName: z.string().nullable() }) },
  },
} as const satisfies Endpoint;

/** A repeat with the same `id` returns the stored cars. */
export const createStaffBookingEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/bookings',
  config: { access: 'dispatcher' },
  schema: {
    params: campusParamsSchema,
    body: staffBookingRequestSchema.extend({ ...reasonBodySchema.shape, expectedFarePesewas: pesewasSchema }),
    response: { 200: staffBookingSchema },
  },
} as const satisfies Endpoint;
