import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { DAY_MS } from '../time/durations.ts';

export const EMERGENCY_NUMBER = '112';

export const SOS_LINK_LIFETIME_MS = DAY_MS;

const sosPositionSchema = coordinatesSchema.extend({ reportedAt: timestampSchema });
export type SosPosition = z.infer<typeof sosPositionSchema>;

const sosActorTypeSchema = z.enum(['rider', 'driver']);
export type SosActorType = z.infer<typeof sosActorTypeSchema>;

/** The device's record of one press. */
export const sosReportSchema = z.object({
  actorType: sosActorTypeSchema,
  bookingId: idSchema.nullable(),
  position: sosPositionSchema.nullable(),
  triggeredAt: timestampSchema,
  wasComposerOpened: z.boolean(),
  isMarkedSafe: z.boolean(),
});
export type SosReport = z.infer<typeof sosReportSchema>;

/** A snapshot of the location and the ride at the time of the press. */
export const sosDetailsSchema = z.object({
  locationName: z.string().nullable(),
  car: z.object({ driverName: z.string(), vehicle: z.string(), plate: z.string() }).nullable(),
  trip: z.object({ pickupName: z.string(), dropOffName: z.string() }).nullable(),
  /** For a driver's SOS, the first name of each booking's passenger in the car. */
  riderNames: z.array(z.string()),
});
export type SosDetails = z.infer<typeof sosDetailsSchema>;

/**
 * `deferred` waits for the minimum interval between two SOS messages, `retrying` has failed at least once, and `sent`
 * means that the gateway accepted the SMS.
 */
const sosSmsStatusSchema = z.enum(['queued', 'deferred', 'retrying', 'sent', 'unconfirmed', 'delivered', 'failed']);
export type SosSmsStatus = z.infer<typeof sosSmsStatusSchema>;

const sosSmsSchema = z.object({ status: sosSmsStatusSchema.catch('unconfirmed'), updatedAt: timestampSchema });
export type SosSms = z.infer<typeof sosSmsSchema>;

/** The first three describe the SMS messages to the on-call list. */
const sosStaffStatusSchema = z.enum(['queued', 'retrying', 'sent', 'acknowledged', 'resolved']);
export type SosStaffStatus = z.infer<typeof sosStaffStatusSchema>;

export const sosEventSchema = sosReportSchema.extend({
  id: idSchema,
  details: sosDetailsSchema,
  /** The trusted contact at the time of the press. */
  contact: z.object({ name: z.string(), phone: z.string() }).nullable(),
  /** The server's SMS to `contact`, or null if it sent none. */
  contactSms: sosSmsSchema.nullable(),
  /** The server's "I'm safe" SMS to `contact`, or null if it sent none. */
  safeSms: sosSmsSchema.nullable(),
  staff: z.object({
    status: sosStaffStatusSchema.catch('queued'),
    /** Who acknowledged or resolved the incident. */
    name: z.string().nullable(),
    /** The latest reply, or the resolution. */
    message: z.string().nullable(),
  }),
});
export type SosEvent = z.infer<typeof sosEventSchema>;
