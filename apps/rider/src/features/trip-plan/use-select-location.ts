import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { TripParams } from './trip-params';
import { useLocationKeys } from './use-location-keys';

export const OPPOSITE_FIELDS = { pickup: 'dropOff', dropOff: 'pickup' } as const;

/**
 * Returns a function that sets `params.field` to a location. Choosing the trip's other end clears that end. A complete
 * trip opens the next screen. `updateChooser` receives the params that the stop chooser must show now, or after Back.
 */
export function useSelectLocation(
  params: TripParams & { field: WaypointKind },
  updateChooser: (params: TripParams) => void,
): (location: TripLocation) => void {
  const { createLocationKey, findLocation } = useLocationKeys();

  return (location) => {
    const { field, routineId, returnTo, ...previousParams } = params;
    const tripParams = { ...previousParams, [field]: createLocationKey(location) };
    const oppositeField = OPPOSITE_FIELDS[field];
    const oppositeLocation = findLocation(params[oppositeField]);

    if (!oppositeLocation || isSameLocation(location, oppositeLocation)) {
      updateChooser({ ...tripParams, routineId, returnTo, field: oppositeField, [oppositeField]: undefined });
    } else if (routineId) {
      router.dismissTo({ pathname: '/routines/[id]', params: { ...tripParams, id: routineId } });
    } else if (returnTo) {
      router.dismissTo({ pathname: '/options', params: tripParams });
    } else {
      const draftParams = { ...tripParams, draftId: params.draftId ?? randomUUID() };
      updateChooser(draftParams);
      router.navigate({ pathname: '/options', params: draftParams });
    }
  };
}
