import { sql } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { markDriversChanged } from '../drivers/mark-driver-changed.ts';
import { getPlanningContext, listVehicles } from './fleet.ts';
import { selectWaitingStops, RECENT_PICKUP_COUNT, type WaitingStop } from './select-waiting-stops.ts';

async function selectCampusWaitingStops(context: CoreContext, campusId: string): Promise<Map<string, WaitingStop>> {
  const planning = await getPlanningContext({ ...context, now: context.clock.now() }, campusId);
  const { router } = planning;
  const campus = await getCampus(context.database, campusId);
  const vehicles = await listVehicles(context.database, planning);
  const recentBookings = await context.database
    .selectFrom('bookings')
    .select('pickup')
    .where('campusId', '=', campusId)
    .where('searchStartedAt', 'is not', null)
    .orderBy('searchStartedAt', 'desc')
    .limit(RECENT_PICKUP_COUNT)
    .execute();

  const input = {
    idleCars: vehicles.filter((vehicle) => vehicle.waypoints.length === 0),
    stops: campus.stops.map((stop) => ({ id: stop.id, position: router.snapToRoad(stop) })),
    recentPickups: recentBookings.map((booking) => router.snapToRoad(booking.pickup)),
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
