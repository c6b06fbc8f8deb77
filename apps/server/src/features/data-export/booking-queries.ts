import { sql, type AliasedRawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildBookingQueries(database: Database, userId: string): ExportQueries {
  const bookingIds = database.selectFrom('bookingCharges').select('bookingId').where('userId', '=', userId);
  // The other members of a group never see what its organiser typed.
  const selectIfBooker = (column: string): AliasedRawBuilder<unknown, string> =>
    sql`case when rider_id = ${userId} then ${sql.ref(column)} end`.as(column);

  return {
    bookings: database
      .selectFrom('bookings')
      .select([
        'id',
        'supportReference',
        'status',
        'pickup',
        'dropOff',
        'distanceMeters',
        'seatCount',
        'isShared',
        'farePesewas',
      ])
      .select(['createdAt', 'scheduledFor', 'pickedUpAt', 'endedAt', 'endPosition', 'cancellationReason'])
      .select(['pickupLabel', 'dropOffLabel', 'guestName', 'guestPhone'].map(selectIfBooker))
      .where('id', 'in', bookingIds)
      .orderBy('createdAt'),
    bookingEvents: database
      .selectFrom('bookingEvents')
      .select(['bookingId', 'type', 'status', 'createdAt'])
      .where('bookingId', 'in', bookingIds)
      .orderBy('id'),
    bookingCharges: database
      .selectFrom('bookingCharges')
      .select(['bookingId', 'status', 'paymentMethod', 'sharePesewas', 'passCoverPesewas', 'refundedPesewas'])
      .where('userId', '=', userId),
    bookingRatings: database
      .selectFrom('bookingRatings')
      .select(['bookingId', 'starCount', 'reason', 'createdAt'])
      .where('userId', '=', userId),
    bookingMessages: database
      .selectFrom('bookingMessages')
      .select(['bookingId', 'kind', 'text', 'writtenAt'])
      .where('senderId', '=', userId)
      .orderBy('sequenceNumber'),
    groupInvites: database
      .selectFrom('groupInvites')
      .select(['bookingId', 'status', 'sharePesewas'])
      .where('inviteeId', '=', userId),
    trackingLinks: database.selectFrom('trackingLinks').select(['bookingId', 'kind']).where('userId', '=', userId),
    rideChecks: database
      .selectFrom('rideChecks')
      .select(['bookingId', 'reason', 'createdAt', 'answeredAt'])
      .where('bookingId', 'in', bookingIds),
    calls: database
      .selectFrom('calls')
      .select(['bookingId', 'callerRole', 'endReason', 'createdAt'])
      .where((builder) => builder.or({ callerId: userId, calleeId: userId })),
  };
}
