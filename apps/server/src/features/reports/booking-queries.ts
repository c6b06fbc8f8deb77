import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';

interface Contacts {
  riderName: string | null;
  riderPhone: string | null;
  driverName: string | null;
  driverPhone: string | null;
}

interface ProblemReportListing extends Contacts {
  bookingId: string;
  category: string;
  description: string;
  createdAt: Date;
}

const CONTACT_COLUMNS = [
  'rider.name as riderName',
  sql<string | null>`coalesce(rider.phone, rider.accountless_phone)`.as('riderPhone'),
  'driver.name as driverName',
  'driver.phone as driverPhone',
] as const;

/** Newest first. */
export function listProblemReports(database: Database, since: Date): Promise<ProblemReportListing[]> {
  return database
    .selectFrom('problemReports as reports')
    .innerJoin('bookings', 'bookings.id', 'reports.bookingId')
    .innerJoin('users as rider', 'rider.id', 'reports.userId')
    .leftJoin('users as driver', 'driver.id', 'bookings.driverId')
    .select(['bookingId', 'category', 'description', 'reports.createdAt', ...CONTACT_COLUMNS])
    .where('reporterRole', '=', 'rider')
    .where('reports.createdAt', '>=', since)
    .orderBy('reports.createdAt', 'desc')
    .execute();
}

/** The open bookings whose dispatch has started, longest running first. */
export function listDispatchedBookings(database: Database): Promise<(BookingRow & Contacts)[]> {
  return database
    .selectFrom('bookings')
    .innerJoin('users as rider', 'rider.id', 'bookings.riderId')
    .leftJoin('users as driver', 'driver.id', 'bookings.driverId')
    .selectAll('bookings')
    .select(CONTACT_COLUMNS)
    .where('endedAt', 'is', null)
    .where('searchStartedAt', 'is not', null)
    .orderBy('searchStartedAt')
    .execute();
}
