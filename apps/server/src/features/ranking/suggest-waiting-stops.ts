import { sql } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { markDriversChanged } from '../drivers/mark-driver-changed.ts';
import { listVehicles } from './fleet.ts';
import { getPlanningContext } from './planning-context.ts';
import { listRecentPickups } from './recent-demand.ts';
import { selectWaitingStops, type WaitingStop } from './select-waiting-stops.ts';

async function selectCampusWaitingStops(context: CoreContext, campusId: string): Promise<Map<string, WaitingStop>> {
  const planning = await getPlanningContext({ ...context, now: context.clock.now() }, campusId);
  const { router } = planning;
  const campus = await getCampus(context.database, campusId);
  const vehicles = await listVehicles(context.database, planning);
  const openStops = campus.stops.filter((stop) => !router.isCutOff(stop));
  if (openStops.length === 0) return new Map();

  const input = {
    idleCars: vehicles.filter((vehicle) => vehicle.waypoints.length === 0),
    stops: openStops.map((stop) => ({ id: stop.id, position: router.snapToRoad(stop) })),
    recentPickups: await listRecentPickups(context.database, campusId),
  };
  return selectWaitingStops(input, router);
}

/** Uses one statement, so that a large fleet does not hold the campus lock for long. */
async function saveSuggestions(
  transaction: TransactionContext,
  campusId: string,
  stopByDriverId: Map<string, WaitingStop>,
): Promise<void> {
  const stopIdByDriverId = Object.fromEntries([...stopByDriverId].map(([driverId, stop]) => [driverId, stop.id]));
  const suggestedStopId = sql<string | null>`(${JSON.stringify(stopIdByDriverId)}::jsonb ->> user_id::text)::uuid`;
  const hasChanged = sql<boolean>`campus_id = ${campusId} and suggested_stop_id is distinct from ${suggestedStopId}`;

  await lockCampus(transaction.database, campusId);
  await markDriversChanged(transaction, hasChanged, { suggestedStopId });
}

export async function suggestWaitingStops(context: CoreContext): Promise<void> {
  const campuses = await context.database
    .selectFrom('drivers')
    .select('campusId')
    .distinct()
    .where('onDutySince', 'is not', null)
    .execute();

  for (const { campusId } of campuses) {
    const stopByDriverId = await selectCampusWaitingStops(context, campusId);
    await runInTransaction(context, (transaction) => saveSuggestions(transaction, campusId, stopByDriverId));
  }
}
