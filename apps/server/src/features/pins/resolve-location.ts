import { ApiError } from '@campus-ride/domain/api/api-error';
import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import {
  createStopLocation,
  MAX_ROAD_DISTANCE_METERS,
  type LocationReference,
  type TripLocation,
} from '@campus-ride/domain/campuses/trip-location';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatPublicPinName } from '@campus-ride/domain/pins/pin-location';
import type { Database } from '../../database/schema.ts';
import type { Router } from '../routing/router.ts';
import { findPin } from './queries.ts';

export interface ResolvedLocation {
  /** Its `name` may be shown to anyone. */
  location: TripLocation;
  /** The label of the user's saved pin. Only that user may see it. */
  privateLabel: string | null;
}

export function assertValidPinPosition(
  campus: Pick<Campus, 'id' | 'boundary'>,
  router: Router,
  point: Coordinates,
): void {
  if (!isOnCampus(campus.boundary, point)) {
    throw new ApiError('PIN_OFF_CAMPUS', `pin is outside the boundary of campus ${campus.id}`);
  }
  const roadDistanceMeters = Math.ceil(router.snapToRoad(point).snapDistanceMeters);
  if (roadDistanceMeters > MAX_ROAD_DISTANCE_METERS) {
    const message = `pin must be within ${MAX_ROAD_DISTANCE_METERS} m of a road, received ${roadDistanceMeters} m`;
    throw new ApiError('PIN_FAR_FROM_ROAD', message, { roadDistanceMeters });
  }
}

export function getStopLocation(campus: Campus, stopId: string): TripLocation {
  const stop = campus.stops.find(({ id }) => id === stopId);
  if (!stop) throw new ApiError('STOP_UNAVAILABLE', `stop ${stopId} is not active on campus ${campus.id}`);
  return createStopLocation(stop);
}

/** A `pinId` that is deleted, or is another user's, resolves as an unsaved pin at the reference's coordinates. */
export async function resolveLocation(
  database: Database,
  { campus, router, userId }: { campus: Campus; router: Router; userId: string },
  reference: LocationReference,
): Promise<ResolvedLocation> {
  if (reference.kind === 'stop') return { location: getStopLocation(campus, reference.stopId), privateLabel: null };

  assertValidPinPosition(campus, router, reference);
  const pin = reference.pinId ? await findPin(database, userId, reference.pinId) : undefined;
  const name = formatPublicPinName(campus.stops, reference);
  return {
    location: { kind: 'pin', pinId: pin?.id ?? null, name, lat: reference.lat, lng: reference.lng },
    privateLabel: pin?.label ?? null,
  };
}
