import type { CancellationReason } from '@campus-ride/domain/bookings/schemas';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { RiderCancellation } from '@campus-ride/domain/dispatch/driver-state';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { listExpectedCashCharges, sumCashDue, type CashDue } from '../bookings/cash-due.ts';
import { passengerNameSelection } from '../bookings/queries.ts';

const CANCELLATION_DISPLAY_MS = 3 * MINUTE_MS;

export const DRIVER_CANCELLATION_REASONS: CancellationReason[] = ['noShow', 'breakdown'];

/** The parts of a booking that its driver may see. */
export interface DriverBooking
  extends
    Pick<
      BookingRow,
      | 'id'
      | 'pickup'
      | 'dropOff'
      | 'seatCount'
      | 'isShared'
      | 'farePesewas'
      | 'distanceMeters'
      | 'scheduledFor'
      | 'guestName'
    >,
    CashDue {
  passengerName: string;
}

export interface DriverWithCampus extends DriverRow {
  campusVersion: number;
}

export function getDriverWithCampus(database: Database, driverId: string): Promise<DriverWithCampus> {
  return database
    .selectFrom('drivers')
    .innerJoin('campuses', 'campuses.id', 'drivers.campusId')
    .selectAll('drivers')
    .select('campuses.version as campusVersion')
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow();
}

export function getStop(database: Database, stopId: string): Promise<Stop> {
  return database.selectFrom('stops').selectAll().where('id', '=', stopId).executeTakeFirstOrThrow();
}

export async function getDriverBookingMap(
  database: Database,
  bookingIds: string[],
): Promise<Map<string, DriverBooking>> {
  if (bookingIds.length === 0) return new Map();

  const cashCharges = await listExpectedCashCharges(database, bookingIds);
  const rows = await database
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.riderId')
    .select(['bookings.id', 'pickup', 'dropOff', 'seatCount', 'isShared', 'farePesewas', 'distanceMeters'])
    .select(['scheduledFor', 'guestName', passengerNameSelection])
    .where('bookings.id', 'in', bookingIds)
    .execute();

  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, ...sumCashDue(cashCharges, row.id), passengerName: getFirstName(row.passengerName) },
    ]),
  );
}

export async function listRiderCancellations(
  database: Database,
  driverId: string,
  now: Date,
): Promise<RiderCancellation[]> {
  const rows = await database
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.riderId')
    .select(['bookings.id', 'pickup', 'endedAt', passengerNameSelection])
    .where('driverId', '=', driverId)
    .where('endedAt', '>', addMilliseconds(now, -CANCELLATION_DISPLAY_MS))
    .where('cancellationReason', 'not in', DRIVER_CANCELLATION_REASONS)
    .orderBy('endedAt', 'desc')
    .$narrowType<{ endedAt: NotNull }>()
    .execute();

  return rows.map((row) => ({
    bookingId: row.id,
    passengerName: getFirstName(row.passengerName),
    pickupName: row.pickup.name,
    cancelledAt: row.endedAt.toISOString(),
  }));
}
