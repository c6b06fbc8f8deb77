import type { TimeRange } from '@campus-ride/domain/time/calendar-dates';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';

/** The SQL form of `getPickupTime`. */
export const pickupTimeExpression = sql<Date>`coalesce(scheduled_for, created_at)`;

/** Selects the open bookings whose rider is not aboard yet, earliest pickup first. */
export function selectBookingsAwaitingPickup(database: Database): SelectQueryBuilder<Tables, 'bookings', BookingRow> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('endedAt', 'is', null)
    .where('pickedUpAt', 'is', null)
    .orderBy(pickupTimeExpression);
}

/** The bookings that await a pickup from `range.from` up to, but not including, `range.to`. */
export function listUpcomingPickups(database: Database, campusId: string, range: TimeRange): Promise<BookingRow[]> {
  return selectBookingsAwaitingPickup(database)
    .where('campusId', '=', campusId)
    .where(pickupTimeExpression, '>=', range.from)
    .where(pickupTimeExpression, '<', range.to)
    .execute();
}
