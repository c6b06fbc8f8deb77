import type { NearbyCar } from '@campus-ride/domain/drivers/schemas';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import type { CoreContext } from '../../context.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { listOnlineDrivers } from './position-queries.ts';

const MAX_CAR_COUNT = 10;

export async function listNearbyCars(
  context: CoreContext,
  campusId: string,
  stopId: string | undefined,
): Promise<NearbyCar[]> {
  const campus = await getCampus(context.database, campusId);
  const stop = campus.stops.find(({ id }) => id === stopId);
  const drivers = await listOnlineDrivers(context.database, campusId, context.clock.now());

  return drivers
    .map((driver) => ({ driver, distanceMeters: stop ? calculateDistanceMeters(stop, driver) : 0 }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_CAR_COUNT)
    .map(({ driver: { markerId, lat, lng, headingDegrees } }) => ({
      markerId,
      lat,
      lng,
      headingDegrees: headingDegrees ?? 0,
    }));
}
