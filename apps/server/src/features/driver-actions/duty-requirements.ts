import { ApiError } from '@campus-ride/domain/api/api-error';
import { listDocumentWarnings } from '@campus-ride/domain/drivers/documents';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { findActiveRide } from '../rides/queries.ts';

const ABANDONED_DUTY_TIMEOUT_MS = 10 * MINUTE_MS;
const ERROR_CODE_BY_DOCUMENT = { license: 'LICENSE_EXPIRED', insurance: 'INSURANCE_EXPIRED' } as const;

export function assertDocumentsValid(driver: DriverRow, now: Date): void {
  const expired = listDocumentWarnings(driver, now).find(({ isExpired }) => isExpired);
  if (expired) {
    throw new ApiError(
      ERROR_CODE_BY_DOCUMENT[expired.kind],
      `the ${expired.kind} of driver ${driver.userId} has expired`,
    );
  }
}

/** Plates that predate validation can differ in their separators. */
function buildPlateKey(plate: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`regexp_replace(${plate}::text, '[^[:alnum:]]', '', 'g')`;
}

/**
 * Locks the driver's plate, and throws if another driver is using that car. Returns the ids of the car's idle drivers
 * whose phone has stopped reporting: the caller ends their duty, so that an offline phone cannot block the next driver.
 */
export async function claimVehicle({ database, now }: TransactionContext, driver: DriverRow): Promise<string[]> {
  const plateKey = buildPlateKey(driver.plate);
  await acquireAdvisoryLock(database, 'vehicle', plateKey);

  const otherDrivers = await database
    .selectFrom('drivers')
    .leftJoin('driverPositions', 'driverId', 'userId')
    .select(['userId', 'campusId', sql<Date>`greatest(reported_at, on_duty_since)`.as('lastSeenAt')])
    .where('onDutySince', 'is not', null)
    .where(buildPlateKey(sql.ref('plate')), '=', plateKey)
    .execute();

  for (const { userId, campusId, lastSeenAt } of otherDrivers) {
    const hasTimedOut = addMilliseconds(lastSeenAt, ABANDONED_DUTY_TIMEOUT_MS) <= now;
    if (!hasTimedOut || campusId !== driver.campusId || (await findActiveRide(database, userId))) {
      throw new ApiError('VEHICLE_IN_USE', `another driver is on duty in the car of driver ${driver.userId}`);
    }
  }
  return otherDrivers.map(({ userId }) => userId);
}
