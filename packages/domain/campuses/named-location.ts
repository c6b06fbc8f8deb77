import { z } from 'zod';
import { coordinatesSchema } from '../geometry/coordinates.ts';

/** A stop or a pin as drivers and staff see it. `name` is never a pin's private label. */
export const namedLocationSchema = coordinatesSchema.extend({ name: z.string() });
type NamedLocation = z.infer<typeof namedLocationSchema>;

/** Omits the id of the stop or the pin. */
export function buildNamedLocation({ name, lat, lng }: NamedLocation): NamedLocation {
  return { name, lat, lng };
}
