import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DatabaseTransaction } from '../../database/schema.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';

interface LockedDriver extends DriverRow {
  name: string | null;
  accountSuspendedAt: Date | null;
}

/** Locks the account and then the campus, so the driver can neither delete the account nor go on duty. */
export async function lockDriverInScope(
  database: DatabaseTransaction,
  driverId: string,
  scope: CampusScope,
): Promise<LockedDriver> {
  const query = database
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('drivers')
    .select(['name', 'users.suspendedAt as accountSuspendedAt'])
    .where('userId', '=', driverId)
    .where('deletedAt', 'is', null)
    .where(buildScopeFilter(scope, 'drivers.campusId'));

  const { campusId } = await query
    .forNoKeyUpdate('users')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `driver ${driverId} does not exist`));
  await lockCampus(database, campusId);
  // A second statement, because the first one's snapshot predates the locks.
  return query.executeTakeFirstOrThrow();
}
