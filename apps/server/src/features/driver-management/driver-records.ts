import { ApiError } from '@campus-ride/domain/api/api-error';
import { DRIVER_RATE_DAY_COUNT, type DriverCounts, type DriverRecord } from '@campus-ride/domain/console/drivers';
import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import { calculateAverageRating } from '@campus-ride/domain/drivers/rating';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';
import { formatPhotoDataUrl } from '../drivers/driver-photos.ts';

interface RecordRow extends DriverRow, DriverCounts, Pick<UserRow, 'name' | 'email' | 'phone' | 'deletedAt'> {
  photo: Buffer | null;
}

function getDriverStatus({ deletedAt, suspendedAt, onDutySince }: RecordRow): DriverRecord['status'] {
  if (deletedAt) return 'deleted';
  if (suspendedAt) return 'suspended';
  return onDutySince ? 'onDuty' : 'offDuty';
}

async function selectDriverRecords(
  database: Database,
  filter: RawBuilder<unknown>,
  now: Date,
): Promise<DriverRecord[]> {
  const since = addMilliseconds(now, -DRIVER_RATE_DAY_COUNT * DAY_MS);
  const isRecentTrip = sql`bookings.driver_id = users.id and ended_at >= ${since} and bookings.status = 'completed'`;
  // This looks up the charges of every trip, which costs more than all the rest of the query.
  const cashFareCount = sql`(
    select count(*)::integer from bookings
    join booking_charges as charges on charges.booking_id = bookings.id
    left join debts on (debts.booking_id, debts.user_id) = (bookings.id, charges.user_id)
    where ${isRecentTrip} and ((remainder_method = 'cash' and amount_due_pesewas > 0) or debts.id is not null)
  )`;
  const { rows } = await sql<RecordRow>`
    select drivers.*, name, email, phone, deleted_at, content as photo, offer_counts.*, trip_counts.*,
      case when unpaid_cash_claim_count > 0 then ${cashFareCount} end as cash_fare_count
    from drivers
    join users on users.id = drivers.user_id
    left join driver_photos on driver_photos.driver_id = users.id
    cross join lateral (
      select count(*)::integer as offer_count,
        (count(*) filter (where status in ('accepted', 'cancelled')))::integer as accepted_offer_count
      from offers
      where driver_id = users.id and expires_at >= ${since} and status not in ('open', 'withdrawn')
    ) as offer_counts
    cross join lateral (
      select count(distinct bookings.id)::integer as trip_count, count(debts.id)::integer as unpaid_cash_claim_count
      from bookings left join debts on debts.booking_id = bookings.id
      where ${isRecentTrip}
    ) as trip_counts
    where ${filter}
    order by name, users.id
  `.execute(database);

  return rows.map((row) => ({
    ...row,
    id: row.userId,
    name: row.name ?? DELETED_ACCOUNT_NAME,
    photoUrl: row.photo && formatPhotoDataUrl(row.photo),
    status: getDriverStatus(row),
    averageRating: calculateAverageRating(row),
    createdAt: row.createdAt.toISOString(),
  }));
}

export function listDriverRecords(database: Database, campusId: string, now: Date): Promise<DriverRecord[]> {
  return selectDriverRecords(database, sql`drivers.campus_id = ${campusId} and deleted_at is null`, now);
}

export async function getDriverRecord(
  database: Database,
  selection: CampusScope & { driverId: string },
  now: Date,
): Promise<DriverRecord> {
  const filter = sql`users.id = ${selection.driverId} and ${buildScopeFilter(selection, 'drivers.campusId')}`;
  const [driver] = await selectDriverRecords(database, filter, now);
  if (!driver) throw new ApiError('NOT_FOUND', `driver ${selection.driverId} does not exist`);
  return driver;
}
