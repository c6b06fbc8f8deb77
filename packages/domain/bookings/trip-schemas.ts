import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { locationReferenceSchema, tripLocationSchema } from '../campuses/trip-location.ts';
import { seatCountSchema, tariffSchema } from '../fares/schemas.ts';

export const quoteRequestSchema = z.object({
  campusId: idSchema,
  pickup: locationReferenceSchema,
  dropOff: locationReferenceSchema,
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

/** The fields that a booking, a saved trip and a routine share in a request. */
export const tripRequestSchema = quoteRequestSchema.extend({ seatCount: seatCountSchema, isShared: z.boolean() });
export type TripRequest = z.infer<typeof tripRequestSchema>;

/** The fields that a booking, a saved trip and a routine share in a response. */
export const tripSchema = tripRequestSchema.extend({ pickup: tripLocationSchema, dropOff: tripLocationSchema });
