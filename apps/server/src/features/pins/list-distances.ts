import type { DistancesById, DistancesRequest } from '@campus-ride/domain/pins/distance-endpoints';
import type { CoreContext } from '../../context.ts';
import { getLiveCampus } from '../campuses/get-campus.ts';
import { listPins } from './queries.ts';
import { resolveLocation } from './resolve-location.ts';

export async function listDistances(
  { database, routerProvider, clock }: CoreContext,
  userId: string,
  request: DistancesRequest,
): Promise<DistancesById> {
  const campus = await getLiveCampus(database, request.campusId);
  const router = await routerProvider.getRouter(campus, null);
  const { location: origin } = await resolveLocation(database, { campus, router, userId }, request.origin);
  const pins = await listPins(database, userId);
  const currentRouter = await routerProvider.getRouter(campus, clock.now());
  if (currentRouter.isCutOff(origin)) return {};

  const distancesById: DistancesById = {};
  for (const destination of [...campus.stops, ...pins.filter(({ campusId }) => campusId === campus.id)]) {
    const route = currentRouter.route(origin, destination);
    if (route && !currentRouter.isCutOff(destination)) distancesById[destination.id] = route.distanceMeters;
  }
  return distancesById;
}
