import { z } from 'zod';
import { timestampSchema } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { SECOND_MS } from '../time/durations.ts';

/** Each report reaches the car's riders, so this interval sets most of a ride's data usage. */
export const MOVING_REPORT_INTERVAL_MS = 5 * SECOND_MS;
export const STATIONARY_REPORT_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_FIXES_PER_REPORT = 20;

const MAX_ACCURACY_METERS = 10_000_000;

export const vehicleSchema = z.object({
  model: z.string(),
  color: z.string(),
  plate: z.string(),
  seatCapacity: z.int(),
});

export const gpsFixSchema = coordinatesSchema.extend({
  /** Null when the device reports none. The car then keeps its previous heading. */
  headingDegrees: z.number().min(0).max(360).nullable(),
  accuracyMeters: z.number().min(0).max(MAX_ACCURACY_METERS).nullable(),
  /** The time of the fix, corrected to the server's clock. */
  recordedAt: timestampSchema,
});
export type GpsFix = z.infer<typeof gpsFixSchema>;

export const positionReportResultSchema = z.object({
  /** False means that the report was discarded and the device must stop location updates. */
  isOnDuty: z.boolean(),
  /** The stored version of the driver's state. A client with a lower version refetches. */
  stateVersion: z.int(),
});
export type PositionReportResult = z.infer<typeof positionReportResultSchema>;

export const carPositionSchema = coordinatesSchema.extend({
  headingDegrees: z.int(),
  reportedAt: timestampSchema,
});
export type CarPosition = z.infer<typeof carPositionSchema>;

export const nearbyCarSchema = coordinatesSchema.extend({
  /** Random for each duty period. It lets the map animate a marker without identifying the driver. */
  markerId: z.string(),
  headingDegrees: z.int(),
});
export type NearbyCar = z.infer<typeof nearbyCarSchema>;
