import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { calculateFare } from '@campus-ride/domain/fares/calculate-fare';
import { ROUTINE_LEAD_TIME_MS, type Routine } from '@campus-ride/domain/routines/schemas';
import type { CoreContext } from '../../context.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { quoteStoredTrip } from '../quotes/quote-stored-trip.ts';
import { findNextRideTime } from './find-next-ride-time.ts';
import { getRoutine, listRoutines, type RoutineKey } from './queries.ts';

async function buildRoutineView(context: CoreContext, campus: Campus, routine: RoutineRow): Promise<Routine> {
  const { pickup, dropOff, tariff } = await quoteStoredTrip(context, { campus, userId: routine.riderId }, routine);
  const nextRideAt = await findNextRideTime({ database: context.database, now: context.clock.now() }, routine);
  return {
    ...routine,
    pickup,
    dropOff,
    nextRideAt: nextRideAt?.toISOString() ?? null,
    farePesewas: tariff && calculateFare(tariff, { ...routine, leadTimeMs: ROUTINE_LEAD_TIME_MS }).farePesewas,
  };
}

export async function getRoutineView(context: CoreContext, routineKey: RoutineKey): Promise<Routine> {
  const routine = await getRoutine(context.database, routineKey);
  return buildRoutineView(context, await getCampus(context.database, routine.campusId), routine);
}

export async function listRoutineViews(context: CoreContext, riderId: string): Promise<Routine[]> {
  const routineViews: Routine[] = [];
  let campus: Campus | undefined;

  for (const routine of await listRoutines(context.database, riderId)) {
    if (campus?.id !== routine.campusId) campus = await getCampus(context.database, routine.campusId);
    routineViews.push(await buildRoutineView(context, campus, routine));
  }
  return routineViews;
}
