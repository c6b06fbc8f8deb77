import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../bookings/lock-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { listOnlineDrivers } from '../drivers/position-queries.ts';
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

export async function suggestWaitingStops(context: CoreContext): Promise<void> {
  const campuses = await context.database
    .selectFrom('drivers')
    .select('campusId')
    .distinct()
    .where('onDutySince', 'is not', null)
    .execute();

  for (const { campusId } of campuses) {
    const stopByDriverId = await selectCampusWaitingStops(context, campusId);
    await runInTransaction(context, async (transaction) => {
      await lockCampus(transaction.database, campusId);
      for (const driver of await listOnlineDrivers(transaction.database, campusId, transaction.now)) {
        const suggestedStopId = stopByDriverId.get(driver.driverId)?.id ?? null;
        if (suggestedStopId !== driver.suggestedStopId)
          await markDriverChanged(transaction, driver.driverId, { suggestedStopId });
      }
    });
  }
}
