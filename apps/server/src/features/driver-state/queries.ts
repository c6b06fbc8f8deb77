import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { OfferRow } from '../../database/tables/dispatch.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { listExpectedCashCharges, sumCashDue, type CashDue } from '../booking-records/cash-due.ts';
import { passengerNameSelection, pickupNoteSelection } from '../booking-records/queries.ts';
import { buildCarPosition } from '../drivers/position-queries.ts';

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
      | 'isGroup'
      | 'stallStatus'
      | 'noShowAllowedAt'
    >,
    CashDue {
  passengerName: string;
  isAccountless: boolean;
  pickupNote: string | null;
}

export type OpenOffer = Pick<OfferRow, 'id' | 'bookingId' | 'expiresAt'>;

export interface DriverStateRow extends DriverRow {
  campusVersion: number;
  position: CarPosition | undefined;
  offer: OpenOffer | undefined;
}

export async function getDriverStateRow(database: Database, driverId: string): Promise<DriverStateRow> {
  const { lat, lng, headingDegrees, reportedAt, offerId, bookingId, expiresAt, ...driver } = await database
    .selectFrom('drivers')
    .innerJoin('campuses', 'campuses.id', 'drivers.campusId')
    .leftJoin('driverPositions', 'driverPositions.driverId', 'drivers.userId')
    .leftJoin('offers', (join) => join.onRef('offers.driverId', '=', 'drivers.userId').on('offers.status', '=', 'open'))
    .selectAll('drivers')
    .select(['campuses.version as campusVersion', 'lat', 'lng', 'headingDegrees', 'reportedAt'])
    .select(['offers.id as offerId', 'bookingId', 'expiresAt'])
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow();

  const hasPosition = lat !== null && lng !== null && reportedAt !== null;
  const hasOffer = offerId !== null && bookingId !== null && expiresAt !== null;
  return {
    ...driver,
    position: hasPosition ? buildCarPosition({ lat, lng, headingDegrees, reportedAt }) : undefined,
    offer: hasOffer ? { id: offerId, bookingId, expiresAt } : undefined,
  };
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
    .select((builder) => builder('accountlessPhone', 'is not', null).$castTo<boolean>().as('isAccountless'))
    .select([
      'scheduledFor',
      'guestName',
      'isGroup',
      'stallStatus',
      'noShowAllowedAt',
      passengerNameSelection,
      pickupNoteSelection,
    ])
    .where('bookings.id', 'in', bookingIds)
    .execute();

  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, ...sumCashDue(cashCharges, row.id), passengerName: getFirstName(row.passengerName) },
    ]),
  );
}
