import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { router } from 'expo-router';
import type { TripParams } from './trip-params';
import { useLocationKeys } from './use-location-keys';

const OPPOSITE_FIELDS = { pickup: 'dropOff', dropOff: 'pickup' } as const;

/**
 * Returns a function that sets `params.field` to a location. A complete trip opens the next screen, and an
 * incomplete one is passed to `onIncomplete`. Choosing the trip's other end clears that end.
 */
export function useSelectLocation(
  params: TripParams & { field: WaypointKind },
  onIncomplete: (params: TripParams) => void,
): (location: TripLocation) => void {
  const { createLocationKey, findLocation } = useLocationKeys();

  return (location) => {
    const { field, routineId, ...previousParams } = params;
    const tripParams = { ...previousParams, [field]: createLocationKey(location) };
    const oppositeField = OPPOSITE_FIELDS[field];
    const oppositeLocation = findLocation(params[oppositeField]);

    if (!oppositeLocation || isSameLocation(location, oppositeLocation)) {
      onIncomplete({ ...tripParams, routineId, field: oppositeField, [oppositeField]: undefined });
    } else if (routineId) {
      router.dismissTo({ pathname: '/routines/[id]', params: { ...tripParams, id: routineId } });
    } else {
      router.navigate({ pathname: '/options', params: tripParams });
    }
  };
}
