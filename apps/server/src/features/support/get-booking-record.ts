import type { BookingStatus } from '@campus-ride/domain/bookings/booking-machine';
import type { Rating } from '@campus-ride/domain/bookings/rating';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import type { CorrectionRow, DebtRow } from '../../database/tables/corrections.ts';
import { getBooking } from '../booking-records/queries.ts';
import { type CampusScope, assertInScope } from '../campuses/campus-scope.ts';
import { listCorrections } from '../refunds/corrections.ts';

interface PayerChargeRow extends BookingChargeRow, Pick<UserRow, 'name' | 'phone' | 'email'> {}

export type RedactedBookingRow = Omit<BookingRow, 'pickupCode' | 'pickupLabel' | 'dropOffLabel'>;

export interface BookingRecord {
  booking: RedactedBookingRow;
  driver: Pick<UserRow, 'id' | 'name' | 'phone'> | undefined;
  events: { type: string; status: BookingStatus; createdAt: Date }[];
  charges: PayerChargeRow[];
  /** Before `corrections`. Both are 0 until the ride is completed. */
  earnings: { grossPesewas: number; commissionPesewas: number };
  corrections: CorrectionRow[];
  debts: DebtRow[];
  ratings: (Rating & { createdAt: Date })[];
}

/** What staff may see of a booking: everything but its pickup code and the labels of its pins. */
export async function getBookingRecord(
  database: Database,
  bookingId: string,
  scope: CampusScope = {},
): Promise<BookingRecord> {
  const {
    pickupCode: _pickupCode,
    pickupLabel: _pickupLabel,
    dropOffLabel: _dropOffLabel,
    ...booking
  } = await getBooking(database, bookingId);
  assertInScope(scope, booking.campusId, `booking ${bookingId}`);

  return {
    booking,
    driver: await database
      .selectFrom('users')
      .select(['id', 'name', 'phone'])
      .where('id', '=', booking.driverId)
      .executeTakeFirst(),
    events: await database
      .selectFrom('bookingEvents')
      .select(['type', 'status', 'createdAt'])
      .where('bookingId', '=', bookingId)
      .orderBy('id')
      .execute(),
    charges: await database
      .selectFrom('bookingCharges')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('bookingCharges')
      .select(['name', 'phone', 'email'])
      .where('bookingId', '=', bookingId)
      .orderBy('name')
      .execute(),
    earnings: await database
      .selectFrom('settledCharges')
      .select([
        sql<number>`coalesce(sum(gross_pesewas), 0)::integer`.as('grossPesewas'),
        sql<number>`coalesce(sum(commission_pesewas), 0)::integer`.as('commissionPesewas'),
      ])
      .where('bookingId', '=', bookingId)
      .executeTakeFirstOrThrow(),
    ratings: await database
      .selectFrom('bookingRatings')
      .select(['starCount', 'reason', 'createdAt'])
      .where('bookingId', '=', bookingId)
      .orderBy('createdAt')
      .execute(),
    corrections: await listCorrections(database, { subjectId: bookingId }),
    debts: await database.selectFrom('debts').selectAll().where('bookingId', '=', bookingId).execute(),
  };
}
