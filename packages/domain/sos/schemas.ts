import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { DAY_MS, MINUTE_MS } from '../time/durations.ts';

export const EMERGENCY_NUMBER = '112';

/** Presses closer together than this are one alert, unless the user was marked safe between them. */
export const SOS_REPEAT_WINDOW_MS = MINUTE_MS;

export const SOS_LINK_LIFETIME_MS = DAY_MS;

const sosPositionSchema = coordinatesSchema.extend({ reportedAt: timestampSchema });
export type SosPosition = z.infer<typeof sosPositionSchema>;

const sosActorTypeSchema = z.enum(['rider', 'driver']);
export type SosActorType = z.infer<typeof sosActorTypeSchema>;

/** The device's record of an alert. */
export const sosReportSchema = z.object({
  actorType: sosActorTypeSchema,
  bookingId: idSchema.nullable(),
  position: sosPositionSchema.nullable(),
  triggeredAt: timestampSchema,
  wasComposerOpened: z.boolean(),
  isMarkedSafe: z.boolean(),
});
export type SosReport = z.infer<typeof sosReportSchema>;

/** A snapshot of the location and the ride at the time of the alert. */
export const sosDetailsSchema = z.object({
  locationName: z.string().nullable(),
  car: z.object({ driverName: z.string(), vehicle: z.string(), plate: z.string() }).nullable(),
  trip: z.object({ pickupName: z.string(), dropOffName: z.string() }).nullable(),
});
export type SosDetails = z.infer<typeof sosDetailsSchema>;

/** `sent` means that the gateway accepted the SMS. */
const sosSmsStatusSchema = z.enum(['queued', 'sent', 'unconfirmed', 'delivered', 'failed']);
export type SosSmsStatus = z.infer<typeof sosSmsStatusSchema>;

export const sosEventSchema = sosReportSchema.extend({
  id: idSchema,
  details: sosDetailsSchema,
  /** The server's SMS to the trusted contact, or null if it sent none. */
  contactSms: z
    .object({ contactName: z.string(), status: sosSmsStatusSchema.catch('unconfirmed'), updatedAt: timestampSchema })
    .nullable(),
});
export type SosEvent = z.infer<typeof sosEventSchema>;
