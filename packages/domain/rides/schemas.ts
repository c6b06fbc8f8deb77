import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { carPositionSchema } from '../drivers/schemas.ts';
import { heartbeatMessageSchema } from '../realtime/socket-protocol.ts';

export const waypointKindSchema = z.enum(['pickup', 'dropOff']);
export type WaypointKind = z.infer<typeof waypointKindSchema>;

/** `bookingId` selects the view when a user has several bookings in one car, such as their own and a guest's. */
export const rideQuerySchema = z.object({ bookingId: idSchema.optional() });

/** One booking's view of a ride. Its target is the booking's pickup until the rider boards, then its drop-off. */
export const rideViewSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  version: z.int(),
  /** True when another booking is in the car for part of the remaining trip. */
  isSharing: z.boolean(),
  /** Other bookings' waypoints that come before the target. */
  precedingPickupCount: z.int(),
  precedingDropOffCount: z.int(),
  position: carPositionSchema,
  /** Time until the car reaches the target, or null when no route is available. */
  etaSeconds: z.int().nullable(),
  /** From the car to the target, omitting other riders' pins. Empty when no route is available. */
  routePolyline: z.string(),
});
export type RideView = z.infer<typeof rideViewSchema>;

/** Position messages are the largest part of a rider's data usage, so the position and ETA are sent as one array. */
export const compactCarCodec = z.codec(
  z.tuple([z.number(), z.number(), z.int(), z.int(), z.int().nullable()]),
  rideViewSchema.pick({ position: true, etaSeconds: true }),
  {
    encode: ({ position, etaSeconds }): [number, number, number, number, number | null] => [
      position.lat,
      position.lng,
      position.headingDegrees,
      Date.parse(position.reportedAt),
      etaSeconds,
    ],
    decode: ([lat, lng, headingDegrees, reportedAtMs, etaSeconds]) => ({
      position: { lat, lng, headingDegrees, reportedAt: new Date(reportedAtMs).toISOString() },
      etaSeconds,
    }),
  },
);

const ridePositionMessageSchema = z.object({
  type: z.literal('position'),
  car: compactCarCodec,
  /** Present only when the car has left the previous route. */
  routePolyline: z.string().optional(),
});
export type RidePositionMessage = z.infer<typeof ridePositionMessageSchema>;

/** Sent on `/ride/{id}`. The socket closes with `notFound` once the booking has left the ride. */
export const rideServerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snapshot'), ride: rideViewSchema }),
  ridePositionMessageSchema,
  heartbeatMessageSchema,
]);
export type RideServerMessage = z.infer<typeof rideServerMessageSchema>;
export type EncodedRideServerMessage = z.input<typeof rideServerMessageSchema>;
