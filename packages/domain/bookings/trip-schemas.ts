import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { locationReferenceSchema, tripLocationSchema } from '../campuses/trip-location.ts';
import { seatCountSchema, tariffSchema } from '../fares/schemas.ts';

const tripEndsSchema = z.object({
  campusId: idSchema,
  pickup: locationReferenceSchema,
  dropOff: locationReferenceSchema,
});

export const quoteRequestSchema = tripEndsSchema.extend({
  /** Selects the road closures. Null or absent for a ride now. */
  scheduledFor: timestampSchema.nullish(),
  /** A routine's usual price ignores road closures. */
  isRoutine: z.boolean().optional(),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

/** The route and its prices. The app calls `calculateFare(quote.tariff, options)` as the options change. */
export const quoteSchema = z.object({
  distanceMeters: z.int(),
  durationSeconds: z.int(),
  routePolyline: z.string(),
  tariff: tariffSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const roadClosureErrorSchema = z.enum(['PICKUP_ROAD_CLOSED', 'DROP_OFF_ROAD_CLOSED']);

export const quoteResponseSchema = quoteSchema.extend({
  /** The error that a booking for the quoted time would get. The other fields then ignore road closures. */
  roadClosureError: roadClosureErrorSchema.nullable().catch(null),
});
export type QuoteResponse = z.infer<typeof quoteResponseSchema>;

/** The fields that a booking, a saved trip and a routine share in a request. */
export const tripRequestSchema = tripEndsSchema.extend({ seatCount: seatCountSchema, isShared: z.boolean() });
export type TripRequest = z.infer<typeof tripRequestSchema>;

/** The fields that a booking, a saved trip and a routine share in a response. */
export const tripSchema = tripRequestSchema.extend({ pickup: tripLocationSchema, dropOff: tripLocationSchema });
