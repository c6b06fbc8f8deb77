import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { locationReferenceSchema, tripLocationSchema } from '../campuses/trip-location.ts';
import { seatCountSchema, tariffSchema } from '../fares/schemas.ts';

const tripEndsSchema = z.object({
  campusId: idSchema,
  pickup: locationReferenceSchema,
  dropOff: locationReferenceSchema,
});

/** `scheduledFor` selects the road closures, and is null or absent for a ride now. */
export const quoteRequestSchema = tripEndsSchema.extend({ scheduledFor: timestampSchema.nullish() });
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

/** The route and its prices. The app calls `calculateFare(quote.tariff, options)` as the options change. */
export const quoteSchema = z.object({
  distanceMeters: z.int(),
  durationSeconds: z.int(),
  routePolyline: z.string(),
  tariff: tariffSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

/** The fields that a booking, a saved trip and a routine share in a request. */
export const tripRequestSchema = tripEndsSchema.extend({ seatCount: seatCountSchema, isShared: z.boolean() });
export type TripRequest = z.infer<typeof tripRequestSchema>;

/** The fields that a booking, a saved trip and a routine share in a response. */
export const tripSchema = tripRequestSchema.extend({ pickup: tripLocationSchema, dropOff: tripLocationSchema });
