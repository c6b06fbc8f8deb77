import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { parseCoordinates } from '@campus-ride/domain/geometry/parse-coordinates';
import { InvalidArgumentError } from 'commander';

export function parseCoordinatesArgument(text: string): Coordinates {
  const coordinates = parseCoordinates(text);
  if (!coordinates) throw new InvalidArgumentError('Expected "latitude, longitude", such as "5.6508, -0.1869".');
  return coordinates;
}
