import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import type { Stop } from './schemas.ts';

/** The farthest that a stop or a pin may be from a road. */
export const MAX_ROAD_DISTANCE_METERS = 150;
/** The least straight-line distance from a pin to the other end of its trip. */
export const MIN_PIN_TRIP_METERS = 100;

const stopReferenceSchema = z.object({ kind: z.literal('stop'), stopId: idSchema });

/** `pinId` is null for an unsaved pin. The coordinates keep the reference valid after its pin is deleted. */
const pinReferenceSchema = coordinatesSchema.extend({ kind: z.literal('pin'), pinId: idSchema.nullable() });

/** A pickup or destination in a request. */
export const locationReferenceSchema = z.discriminatedUnion('kind', [stopReferenceSchema, pinReferenceSchema]);
export type LocationReference = z.infer<typeof locationReferenceSchema>;

/** A pickup or destination in a response. It is also a valid `LocationReference`. */
export const tripLocationSchema = z.discriminatedUnion('kind', [
  stopReferenceSchema.extend({ name: z.string(), ...coordinatesSchema.shape }),
  pinReferenceSchema.extend({ name: z.string() }),
]);
export type TripLocation = z.infer<typeof tripLocationSchema>;

export function createStopLocation({ id, name, lat, lng }: Stop): TripLocation {
  return { kind: 'stop', stopId: id, name, lat, lng };
}
