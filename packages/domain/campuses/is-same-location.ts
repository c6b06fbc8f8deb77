import type { LocationReference } from './trip-location.ts';

/** Names and pin labels are ignored. */
export function isSameLocation(first: LocationReference, second: LocationReference): boolean {
  if (first.kind === 'stop') return second.kind === 'stop' && first.stopId === second.stopId;
  return second.kind === 'pin' && first.lat === second.lat && first.lng === second.lng;
}
