import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';

export const DRIVER_POSITION_RETENTION_MS = DAY_MS;

/** The last position of a car with an active ride is kept, because the operator may need it to find the car. */
export async function deleteExpiredDriverPositions({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -DRIVER_POSITION_RETENTION_MS);
  const busyDriverIds = database.selectFrom('rides').select('driverId').where('endedAt', 'is', null);
  await database
    .deleteFrom('driverPositions')
    .where('reportedAt', '<', cutoff)
    .where('driverId', 'not in', busyDriverIds)
    .execute();
}
