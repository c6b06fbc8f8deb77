import type { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { tripRequestSchema, tripSchema } from '../bookings/trip-schemas.ts';
import { tariffSchema } from '../fares/schemas.ts';

export const MAX_SAVED_TRIP_COUNT = 20;

export const savedTripRequestSchema = tripRequestSchema.extend({ id: idSchema });
export type SavedTripRequest = z.infer<typeof savedTripRequestSchema>;

export const savedTripSchema = tripSchema.extend({
  id: idSchema,
  /** The current prices, or null if the trip cannot be quoted, for example because its stop was removed. */
  tariff: tariffSchema.nullable(),
});
export type SavedTrip = z.infer<typeof savedTripSchema>;
