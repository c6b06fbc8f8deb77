import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { namedLocationSchema } from '../campuses/named-location.ts';
import { driverDocumentsSchema } from '../drivers/documents.ts';
import { carPositionSchema, vehicleSchema } from '../drivers/schemas.ts';
import { MAX_SEAT_COUNT } from '../fares/schemas.ts';
import { waypointKindSchema } from '../rides/schemas.ts';
import { SECOND_MS } from '../time/durations.ts';
import { bookingRemovalSchema } from './booking-removal.ts';

export const OFFER_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_MISSED_OFFER_COUNT = 3;
export const MISSED_OFFERS_MESSAGE = `You missed ${MAX_MISSED_OFFER_COUNT} ride offers in a row. Go on duty when you’re ready to drive.`;

/** Fields of this type are null when no route is available. */
const routeLegSchema = z.object({
  distanceMeters: z.int(),
  durationSeconds: z.int(),
  polyline: z.string(),
  /** Part of `polyline` is a straight line beyond the mapped roads, so the distance and duration are rough. */
  hasUnmappedPart: z.boolean().default(false),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

const offerSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  expiresAt: timestampSchema,
  isShared: z.boolean(),
  seatCount: z.int(),
  farePesewas: z.int(),
  /** What the driver earns after commission. */
  earningsPesewas: z.int(),
  /** 0 when wallets and passes cover the fare. */
  cashDuePesewas: z.int(),
  scheduledFor: timestampSchema.nullable(),
  pickup: namedLocationSchema,
  dropOff: namedLocationSchema,
  tripDistanceMeters: z.int(),
  /** From the car to the pickup. */
  pickupLeg: routeLegSchema.nullable(),
  /** From the pickup to the drop-off. */
  tripLeg: routeLegSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

/** The charges, one per payer, that sum to `cashDuePesewas`. A cash confirmation names them. */
export const cashChargeIdsSchema = z.array(idSchema).max(MAX_SEAT_COUNT);

const driverWaypointSchema = z.object({
  bookingId: idSchema,
  kind: waypointKindSchema,
  location: namedLocationSchema,
  /** The first name of the rider, or of the guest on a guest booking. */
  passengerName: z.string(),
  isGuest: z.boolean(),
  isGroup: z.boolean().default(false),
  /** Staff booked for a guest who has no account, so no app receives a call or a message. */
  isAccountless: z.boolean().default(false),
  /** Null on a drop-off. */
  pickupNote: z.string().nullable().default(null),
  seatCount: z.int(),
  /** The cash expected at drop-off, so that it is known without signal. 0 when wallets and passes cover the fare. */
  cashDuePesewas: z.int(),
  cashChargeIds: cashChargeIdsSchema,
  scheduledFor: timestampSchema.nullable(),
  /** `arrivedAt` and `noShowAllowedAt` are set on a pickup once the driver has arrived. */
  arrivedAt: timestampSchema.nullable(),
  noShowAllowedAt: timestampSchema.nullable(),
  /** True for a pickup that is due, to which the car has come no closer for 3 minutes. */
  isStalled: z.boolean(),
  /** From the previous waypoint, or from the car for the first. The legs together are the route. */
  leg: routeLegSchema.nullable(),
});
export type DriverWaypoint = z.infer<typeof driverWaypointSchema>;

export const cashCollectionSchema = z.object({
  bookingId: idSchema,
  passengerName: z.string(),
  isGroup: z.boolean().default(false),
  cashDuePesewas: z.int(),
  cashChargeIds: cashChargeIdsSchema,
  /** True when a wallet balance was too low at drop-off. */
  isCashFallback: z.boolean(),
});
export type CashCollection = z.infer<typeof cashCollectionSchema>;

const waitingSuggestionSchema = z.object({
  stopId: idSchema,
  location: namedLocationSchema,
  leg: routeLegSchema.nullable(),
});
export type WaitingSuggestion = z.infer<typeof waitingSuggestionSchema>;

/** Every driver action returns this, and `/user` sends it on change. A client discards a lower `version` than it holds. */
export const driverStateSchema = z.object({
  version: z.int(),
  campusId: idSchema,
  isOnDuty: z.boolean(),
  isOffDutyForMissedOffers: z.boolean().default(false),
  /** The driver is on duty through another session. This one gets no offers, and its positions are discarded. */
  isOnAnotherDevice: z.boolean(),
  vehicle: vehicleSchema,
  documents: driverDocumentsSchema.default({ licenseExpiresOn: null, insuranceExpiresOn: null }),
  averageRating: z.number().nullable(),
  position: carPositionSchema.nullable(),
  occupiedSeatCount: z.int(),
  offer: offerSchema.nullable(),
  /** The remaining waypoints in driving order. */
  waypoints: z.array(driverWaypointSchema),
  /** Completed trips whose cash the driver has not confirmed, oldest first. */
  cashCollections: z.array(cashCollectionSchema),
  /** Newest first. */
  bookingRemovals: z.array(bookingRemovalSchema),
  /** Where an idle driver is advised to wait. */
  waitingSuggestion: waitingSuggestionSchema.nullable(),
});
export type DriverState = z.infer<typeof driverStateSchema>;
