import type { StaffBooking } from '@campus-ride/domain/console/staff-bookings';
import type { Database } from '../../database/schema.ts';
import { passengerNameSelection } from '../booking-records/queries.ts';

export interface StoredStaffBooking extends StaffBooking {
  riderId: string;
}

export async function findStaffBooking(database: Database, requestId: string): Promise<StoredStaffBooking | null> {
  const rows = await database
    .selectFrom('staffBookings')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .innerJoin('users', 'users.id', 'riderId')
    .select(['riderId', 'accountlessPhone', 'pickup', 'dropOff', 'scheduledFor', passengerNameSelection])
    .select(['bookingId', 'supportReference', 'seatCount', 'farePesewas'])
    .where('requestId', '=', requestId)
    .orderBy('carNumber')
    .execute();
  const [firstRow] = rows;
  if (!firstRow) return null;

  const { riderId, passengerName, pickup, dropOff } = firstRow;
  return {
    riderId,
    passengerName,
    pickup,
    dropOff,
    hasAccount: firstRow.accountlessPhone === null,
    scheduledFor: firstRow.scheduledFor?.toISOString() ?? null,
    cars: rows,
  };
}
