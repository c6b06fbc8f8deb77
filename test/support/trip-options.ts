import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import type { TestApp } from './create-test-app.ts';

/** The rider app's path to Trip options. The default trip is 2.1 km. */
export async function buildOptionsPath(app: TestApp, { pickup = 'Unity Hall', dropOff = 'Main Library' } = {}) {
  const { stops } = await getCampus(app.context.database, app.campusId);
  const stopIds = new Map(stops.map((stop) => [stop.name, stop.id]));
  return `/options?pickup=${stopIds.get(pickup)}&dropOff=${stopIds.get(dropOff)}`;
}
