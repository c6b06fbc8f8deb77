import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { gpsFixSchema } from '../drivers/schemas.ts';
import { seatCountSchema } from '../fares/schemas.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';

export const PICKUP_CODE_LENGTH = 4;

export const pickupCodeSchema = z.string().trim().length(PICKUP_CODE_LENGTH).regex(/^\d+$/);

export const dutyUpdateSchema = z.object({
  isOnDuty: z.boolean(),
  /** With a fix, a driver who goes on duty can receive an offer before the first position report. */
  fix: gpsFixSchema.optional(),
  /** A queued end of duty does not end a duty period that another device has started since this time. */
  performedAt: timestampSchema.nullish(),
});
export type DutyUpdate = z.infer<typeof dutyUpdateSchema>;

export const pickupEstimateRequestSchema = z.object({
  campusId: idSchema,
  pickup: coordinatesSchema,
  dropOff: coordinatesSchema,
  seatCount: seatCountSchema,
});
export type PickupEstimateRequest = z.infer<typeof pickupEstimateRequestSchema>;

/** The two arrival times are equal for an own car. For a shared one, the latest includes the campus's detour limit. */
const tripEstimateSchema = z.object({
  pickupEtaSeconds: z.int(),
  earliestArrivalAt: timestampSchema,
  latestArrivalAt: timestampSchema,
});
export type TripEstimate = z.infer<typeof tripEstimateSchema>;

/** An option is null when no car can take it now. */
export const pickupEstimateSchema = z.object({
  shared: tripEstimateSchema.nullable(),
  ownCar: tripEstimateSchema.nullable(),
});
export type PickupEstimate = z.infer<typeof pickupEstimateSchema>;
