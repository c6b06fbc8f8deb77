import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { vehicleSchema } from '../drivers/schemas.ts';
import {
  discountKindSchema,
  MAX_SEAT_COUNT,
  paymentChoiceSchema,
  paymentMethodSchema,
  pesewasSchema,
  remainderMethodSchema,
} from '../fares/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { rideCheckSchema } from '../ride-checks/schemas.ts';
import { nameSchema } from '../text/text-schema.ts';
import { BOOKING_STATUSES } from './booking-machine.ts';
import { ratingReasonSchema, starCountSchema } from './rating.ts';
import { quoteSchema, tripRequestSchema, tripSchema } from './trip-schemas.ts';

const bookingStatusSchema = z.enum(BOOKING_STATUSES);

export const guestSchema = z.object({ name: nameSchema, phone: phoneSchema });
export type Guest = z.infer<typeof guestSchema>;

export const bookingRequestSchema = z
  .object({
    id: idSchema,
    ...tripRequestSchema.shape,
    ...paymentChoiceSchema.shape,
    /** Null for a ride now. */
    scheduledFor: timestampSchema.nullable().default(null),
    /** The `farePesewas` that the rider was shown: the whole trip, before any pass cover or group split. */
    expectedFarePesewas: pesewasSchema,
    guest: guestSchema.nullable().default(null),
    /** The invited members of a group. `seatCount` counts them and the organiser. */
    inviteeIds: z
      .array(idSchema)
      .max(MAX_SEAT_COUNT - 1)
      .default([]),
  })
  .refine(({ guest, paymentMethod }) => guest === null || paymentMethod !== 'pass', {
    path: ['paymentMethod'],
    error: 'paymentMethod must not be pass when guest is set',
  })
  .refine(({ guest, inviteeIds }) => guest === null || inviteeIds.length === 0, {
    path: ['inviteeIds'],
    error: 'inviteeIds must be empty when guest is set',
  })
  .refine(({ inviteeIds }) => new Set(inviteeIds).size === inviteeIds.length, {
    path: ['inviteeIds'],
    error: 'inviteeIds must be distinct',
  })
  .refine(({ inviteeIds, seatCount }) => inviteeIds.length === 0 || seatCount === inviteeIds.length + 1, {
    path: ['seatCount'],
    error: 'seatCount must equal the length of inviteeIds plus 1',
  });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

/** `ownCar` on a shared booking means that the car has no other rider yet. */
const matchKindSchema = z.enum(['pooled', 'ownCar']);
export type MatchKind = z.infer<typeof matchKindSchema>;

const cancellationReasonSchema = z.enum([
  'rider',
  'noShow',
  'breakdown',
  'groupUnconfirmed',
  'earlierRide',
  'routineChanged',
  'closure',
  /** Its pickup was an hour overdue, as after an outage. */
  'expired',
  'accountDeleted',
  'operator',
]);
export type CancellationReason = z.infer<typeof cancellationReasonSchema>;

/**
 * `pending` until the booking ends; `cashDue` until the driver confirms the cash; `void` if no ride was completed.
 * Cash that the driver reports as `unpaid` is a debt, which ends as `paid` or `waived`.
 */
export const chargeStatusSchema = z.enum(['pending', 'cashDue', 'paid', 'void', 'unpaid', 'waived']);
export type ChargeStatus = z.infer<typeof chargeStatusSchema>;

/** What one payer owes for a booking. */
const chargeSchema = z.object({
  status: createOpenEnumSchema(chargeStatusSchema),
  paymentMethod: paymentMethodSchema,
  /** How `amountDuePesewas` is paid. It equals `paymentMethod` unless that is `pass`. */
  remainderMethod: remainderMethodSchema,
  /** The whole fare, or this payer's part of a group's fare. */
  sharePesewas: z.int(),
  passCoverPesewas: z.int(),
  amountDuePesewas: z.int(),
  /** The wallet does not cover this pending charge, so it will be cash unless the payer tops up. */
  isCashExpected: z.boolean(),
  /** The method changed from wallet to cash: the balance was too low at drop-off, or in the driver's last state. */
  isCashFallback: z.boolean(),
  /** Set once the wallet is debited. */
  walletBalanceAfterPesewas: z.int().nullable(),
  refundedPesewas: z.int(),
  isBundleRideRestored: z.boolean(),
  /** True once nothing is left to refund. */
  isRefunded: z.boolean(),
});

const bookingDriverSchema = z.object({
  name: z.string(),
  vehicle: vehicleSchema.omit({ seatCapacity: true }),
  averageRating: z.number().nullable(),
  /** Changes with each upload, so a client can store the photo under it. */
  photoId: idSchema.nullable().default(null),
});
export type BookingDriver = z.infer<typeof bookingDriverSchema>;

/** What the car's position showed at the drop-off. `unverified` means that there was no usable fix. */
const dropOffOutcomeSchema = z.enum(['atDestination', 'early', 'unverified']);
export type DropOffOutcome = z.infer<typeof dropOffOutcomeSchema>;

/** A booking as one of its payers sees it. */
export const bookingSchema = z.object({
  id: idSchema,
  supportReference: z.string(),
  /** Raised by every change. A client keeps the snapshot with the highest version. */
  version: z.int(),
  status: bookingStatusSchema,
  /** Only the `booker` can cancel. A `member` accepted an invite to the booker's group. */
  viewerRole: z.enum(['booker', 'member']),
  ...tripSchema.shape,
  ...quoteSchema.shape,
  baseFarePesewas: z.int(),
  farePesewas: z.int(),
  discountKind: createOpenEnumSchema(discountKindSchema).nullable(),
  charge: chargeSchema,
  guest: z.object({ name: z.string(), phone: z.string() }).nullable(),
  /** The latest SMS did not reach the guest. */
  hasGuestSmsFailed: z.boolean(),
  routineId: idSchema.nullable(),
  isGroup: z.boolean(),
  /** Dispatch is waiting for invite answers or for the organiser to confirm a re-quote. */
  isAwaitingGroup: z.boolean(),
  pickupCode: z.string(),
  pickupNote: z.string().nullable().default(null),
  driver: bookingDriverSchema.nullable(),
  rideId: idSchema.nullable(),
  matchKind: createOpenEnumSchema(matchKindSchema).nullable(),
  /** How many times the booking lost its driver and was dispatched again. */
  rematchCount: z.int(),
  cancellationReason: createOpenEnumSchema(cancellationReasonSchema).nullable(),
  /** The viewer's rating of the driver. */
  starCount: starCountSchema.nullable(),
  /** What the viewer said went wrong. */
  ratingReason: ratingReasonSchema.catch('other').nullable().default(null),
  createdAt: timestampSchema,
  scheduledFor: timestampSchema.nullable(),
  /** Null until dispatch starts. */
  searchStartedAt: timestampSchema.nullable(),
  searchDeadlineAt: timestampSchema.nullable(),
  /** The driver has come no closer to the pickup for 5 minutes, and no other car is sooner. */
  isDriverStalled: z.boolean(),
  arrivedAt: timestampSchema.nullable(),
  /** False if no position supports the arrival, or the no-show that followed it. */
  isArrivalVerified: z.boolean(),
  noShowAllowedAt: timestampSchema.nullable(),
  pickedUpAt: timestampSchema.nullable(),
  /** Staff started the trip, so the driver entered no pickup code. */
  isStartedByStaff: z.boolean(),
  endedAt: timestampSchema.nullable(),
  /** Null unless the driver completed the trip. */
  dropOffOutcome: dropOffOutcomeSchema.catch('unverified').nullable(),
  /** Where an early drop-off was, such as `near Great Hall`. Null without a usable fix. */
  endLocationText: z.string().nullable(),
  /** The newest unanswered check. Null for the booker of a guest's ride, who is not in the car. */
  rideCheck: rideCheckSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;
