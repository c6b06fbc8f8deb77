import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatEta } from '@campus-ride/domain/time/format-eta';

// A walking speed of 1.4 m/s, reduced because paths are longer than the straight line.
const EFFECTIVE_METERS_PER_SECOND = 1.1;

export function formatWalkTime(from: Coordinates, to: Coordinates): string {
  return `${formatEta(calculateDistanceMeters(from, to) / EFFECTIVE_METERS_PER_SECOND)} walk`;
}
