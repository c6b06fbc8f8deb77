import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { NearbyCar } from '@campus-ride/domain/drivers/schemas';
import { sortByDistance } from '@campus-ride/domain/geometry/sort-by-distance';
import type { CoreContext } from '../../context.ts';
import { listOnlineDrivers } from './position-queries.ts';

const MAX_CAR_COUNT = 10;

export async function listNearbyCars(
  context: CoreContext,
  campus: Campus,
  stopId: string | undefined,
): Promise<NearbyCar[]> {
  const stop = campus.stops.find(({ id }) => id === stopId);
  const drivers = await listOnlineDrivers(context.database, campus.id, context.clock.now());

  const sortedDrivers = stop ? sortByDistance(drivers, stop) : drivers;
  return sortedDrivers.slice(0, MAX_CAR_COUNT).map(({ markerId, lat, lng, headingDegrees }) => ({
    markerId,
    lat,
    lng,
    headingDegrees: headingDegrees ?? 0,
  }));
}
