import type { TripLocation } from './trip-location.ts';

export function isSameLocation(first: TripLocation, second: TripLocation): boolean {
  if (first.kind === 'stop' && second.kind === 'stop') return first.stopId === second.stopId;
  return first.lat === second.lat && first.lng === second.lng;
}
