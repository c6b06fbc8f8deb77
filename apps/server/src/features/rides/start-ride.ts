import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import type { RideRow } from '../../database/tables/rides.ts';
import { scheduleRideMonitoring } from './schedule-ride-monitoring.ts';

const FIRST_CHECK_DELAY_MS = 30 * SECOND_MS;

export async function startRide(transaction: TransactionContext, driver: DriverRow): Promise<RideRow> {
  const { userId, campusId, vehicleModel, vehicleColor, plate } = driver;
  const ride = await transaction.database
    .insertInto('rides')
    .values({ driverId: userId, campusId, vehicleModel, vehicleColor, plate, startedAt: transaction.now })
    .returningAll()
    .executeTakeFirstOrThrow();

  await scheduleRideMonitoring(transaction, ride.id, FIRST_CHECK_DELAY_MS);
  return ride;
}
