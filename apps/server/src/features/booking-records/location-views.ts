import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';

export interface TripLocations {
  pickup: TripLocation;
  pickupLabel: string | null;
  dropOff: TripLocation;
  dropOffLabel: string | null;
}

export type LocationPair = Pick<TripLocations, 'pickup' | 'dropOff'>;

/** Names each saved pin by its private label. */
export function buildOwnerLocations({ pickup, pickupLabel, dropOff, dropOffLabel }: TripLocations): LocationPair {
  return {
    pickup: { ...pickup, name: pickupLabel ?? pickup.name },
    dropOff: { ...dropOff, name: dropOffLabel ?? dropOff.name },
  };
}

function removePinId(location: TripLocation): TripLocation {
  return location.kind === 'pin' ? { ...location, pinId: null } : location;
}

/** A group member needs the meeting point, but nothing that ties it to the organiser's saved pins. */
export function buildMemberLocations({ pickup, dropOff }: LocationPair): LocationPair {
  return { pickup: removePinId(pickup), dropOff: removePinId(dropOff) };
}
