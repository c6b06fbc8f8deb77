import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { latitudeCellSchema, longitudeCellSchema } from '../input-files/degrees-schema.ts';

const coordinatePairSchema = z.tuple([latitudeCellSchema, longitudeCellSchema]);

/** Accepts the forms that map apps copy, such as `5.6508, -0.1869` and `(5.6508° N, 0.1869° W)`. */
export function parseCoordinatesArgument(text: string): Coordinates {
  const { data: pair } = coordinatePairSchema.safeParse(text.replace(/[()]/g, '').split(','));
  if (!pair) throw new InvalidArgumentError('Expected "latitude, longitude", such as "5.6508, -0.1869".');
  return { lat: pair[0], lng: pair[1] };
}
