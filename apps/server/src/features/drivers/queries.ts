import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Database } from '../../database/schema.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';

interface RatingChange {
  starCount: number;
  /** The rating that `starCount` replaces, or null for a first rating. */
  previousStarCount: number | null;
}

export async function isActiveDriver(database: Database, userId: string): Promise<boolean> {
  const driver = await database
    .selectFrom('drivers')
    .select('userId')
    .where('userId', '=', userId)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
  return driver !== undefined;
}

export async function getDriver(database: Database, driverId: string): Promise<DriverRow> {
  const driver = await database.selectFrom('drivers').selectAll().where('userId', '=', driverId).executeTakeFirst();
  if (!driver) throw new ApiError('DRIVER_NOT_REGISTERED', `user ${driverId} is not a driver`);
  return driver;
}

export async function addDriverRating(database: Database, driverId: string, change: RatingChange): Promise<void> {
  await database
    .updateTable('drivers')
    .set((builder) => ({
      ratingSum: builder('ratingSum', '+', change.starCount - (change.previousStarCount ?? 0)),
      ratingCount: builder('ratingCount', '+', change.previousStarCount === null ? 1 : 0),
    }))
    .where('userId', '=', driverId)
    .execute();
}

interface DriverListing extends DriverRow {
  name: string | null;
  email: string | null;
  phone: string | null;
  campusSlug: string;
}

/** Lists the drivers of every campus when `campusId` is undefined. */
export function listDrivers(database: Database, campusId: string | undefined): Promise<DriverListing[]> {
  const query = database
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .innerJoin('campuses', 'campuses.id', 'drivers.campusId')
    .selectAll('drivers')
    .select(['users.name', 'email', 'phone', 'slug as campusSlug'])
    .where('users.deletedAt', 'is', null)
    .orderBy('slug')
    .orderBy('users.name');
  return (campusId ? query.where('drivers.campusId', '=', campusId) : query).execute();
}
