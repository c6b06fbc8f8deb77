import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { BOOKING_STATUSES } from '../bookings/booking-machine.ts';
import { namedLocationSchema } from '../campuses/named-location.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';

export const timedPositionSchema = coordinatesSchema.extend({ recordedAt: timestampSchema });
export type TimedPositionView = z.infer<typeof timedPositionSchema>;

/** A booking as the console's lists show it. */
export const bookingSummarySchema = z.object({
  id: idSchema,
  campusId: idSchema,
  supportReference: z.string(),
  status: z.enum(BOOKING_STATUSES),
  passengerName: z.string(),
  seatCount: z.int(),
  pickup: namedLocationSchema,
  dropOff: namedLocationSchema,
  farePesewas: z.int(),
  driver: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** The booked time, which for a ride now is the time of booking. */
  pickupAt: timestampSchema,
  isScheduled: z.boolean(),
  /** Set only while the booking is being offered to drivers. */
  searchingSince: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
  isDriverStalled: z.boolean(),
  hasGuestSmsFailed: z.boolean(),
  isNoShow: z.boolean(),
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

export const incidentSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  campusId: idSchema,
  bookingId: idSchema.nullable(),
  kindLabel: z.string(),
  title: z.string(),
  summary: z.string(),
  status: z.enum(['open', 'acknowledged', 'resolved']),
  isUrgent: z.boolean(),
  isMarkedSafe: z.boolean(),
  /** Who last acknowledged it. */
  handlerName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type IncidentSummary = z.infer<typeof incidentSummarySchema>;

export const timelineItemSchema = z.object({
  time: timestampSchema,
  title: z.string(),
  detail: z.string().nullable(),
  severity: z.enum(['normal', 'warning', 'critical']),
});
export type TimelineItem = z.infer<typeof timelineItemSchema>;

export const personSchema = z.object({
  name: z.string(),
  description: z.string(),
  phone: z.string().nullable(),
  /** Null for someone who has no account. */
  account: z.object({ type: z.enum(['rider', 'driver']), id: idSchema }).nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const correctionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(['fareRefund', 'goodwill', 'passRefund', 'paymentCredit']),
  amountPesewas: z.int(),
  isBorneByDriver: z.boolean(),
  reason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type CorrectionView = z.infer<typeof correctionSchema>;

/** Riders and drivers have a name from before their first booking, so only deletion leaves one without. */
export const DELETED_ACCOUNT_NAME = 'Deleted account';
