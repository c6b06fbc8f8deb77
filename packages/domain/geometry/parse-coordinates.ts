import { z } from 'zod';
import type { Coordinates } from './coordinates.ts';
import { latitudeCellSchema, longitudeCellSchema } from './degrees-schema.ts';

const coordinatePairSchema = z.tuple([latitudeCellSchema, longitudeCellSchema]);

/** Accepts the forms that map apps copy, such as `5.6508, -0.1869` and `(5.6508° N, 0.1869° W)`. */
export function parseCoordinates(text: string): Coordinates | null {
  const { data: pair } = coordinatePairSchema.safeParse(text.replace(/[()]/g, '').split(','));
  return pair ? { lat: pair[0], lng: pair[1] } : null;
}
