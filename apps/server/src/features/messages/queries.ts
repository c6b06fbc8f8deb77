import type { Message } from '@campus-ride/domain/messages/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { BookingMessageRow } from '../../database/tables/messages.ts';
import { getBooking, getPayerBooking, type BookingAccess } from '../booking-records/queries.ts';

const DEFAULT_SENDER_NAMES = { rider: 'Rider', driver: 'Driver' };

export interface NamedMessage extends BookingMessageRow {
  senderName: string | null;
}

export function buildMessageView(message: NamedMessage, viewerId: string): Message {
  return {
    id: message.id,
    isOwn: message.senderId === viewerId,
    senderName: getFirstName(message.senderName ?? DEFAULT_SENDER_NAMES[message.senderRole]),
    text: message.text,
    writtenAt: message.writtenAt.toISOString(),
  };
}

/** Throws NOT_FOUND unless `userId` is the booking's current driver or one of its payers. */
export async function getParticipantRole(
  database: Database,
  booking: BookingRow,
  userId: string,
): Promise<BookingMessageRow['senderRole']> {
  if (booking.driverId === userId) return 'driver';
  await getPayerBooking(database, { bookingId: booking.id, userId });
  return 'rider';
}

export async function listMessages(database: Database, { bookingId, userId }: BookingAccess): Promise<Message[]> {
  const booking = await getBooking(database, bookingId);
  await getParticipantRole(database, booking, userId);

  const messages = await database
    .selectFrom('bookingMessages')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('bookingMessages')
    .select('name as senderName')
    .where('bookingId', '=', bookingId)
    .where('rideId', '=', booking.rideId)
    .orderBy('bookingMessages.sequenceNumber')
    .execute();
  return messages.map((message) => buildMessageView(message, userId));
}
