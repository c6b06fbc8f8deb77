import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import { createStopLocation, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { TripParams } from '../trip-plan/trip-params';
import { useCampusPosition } from '../trip-plan/use-campus-position';
import { usePlannedTrip } from '../trip-plan/use-planned-trip';
import { formatWalkTime } from './format-walk-time';
import type { LocationOption } from './location-options';
import { useDistancesQuery } from './queries';

interface StopChooser {
  /** The route's params, with the default pickup and the default field applied. */
  params: TripParams & { field: WaypointKind };
  locations: Record<WaypointKind, TripLocation | null>;
  position: Coordinates | null;
  /** The walking time to a pickup, or the driving distance to a destination. */
  formatDetail: (option: LocationOption) => string | null;
}

export function useStopChooser(): StopChooser {
  const { shortMaxMeters } = useCampus();
  const { position, nearestStop } = useCampusPosition();
  const { params, dropOff, pickup: chosenPickup } = usePlannedTrip();

  const defaultStop = chosenPickup || nearestStop?.id === params.dropOff ? null : nearestStop;
  const pickup = defaultStop ? createStopLocation(defaultStop) : chosenPickup;
  const field = params.field ?? (dropOff && !chosenPickup ? 'pickup' : 'dropOff');
  const { data: distancesById } = useDistancesQuery(pickup);

  function formatDetail({ id, location }: LocationOption): string | null {
    if (field === 'pickup') return position && formatWalkTime(position, location);
    if (pickup && isSameLocation(pickup, location)) return 'Your pickup';
    const distanceMeters = distancesById?.[id];
    return distanceMeters === undefined ? null : formatDistance(distanceMeters, shortMaxMeters);
  }

  return {
    params: { ...params, field, pickup: defaultStop?.id ?? params.pickup },
    locations: { pickup, dropOff },
    position,
    formatDetail,
  };
}
