import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Message, MessageRequest } from '@campus-ride/domain/messages/schemas';
import { clampTime } from '@campus-ride/domain/time/clamp-time';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { BookingMessageRow } from '../../database/tables/messages.ts';
import { lockUser } from '../auth/queries.ts';
import { createBookingNotFoundError, type BookingAccess } from '../booking-records/queries.ts';
import { deliverMessage } from './deliver-message.ts';
import { buildMessageView, getParticipantRole } from './queries.ts';

// For each sender in one booking.
const MAX_MESSAGE_COUNT = 50;

/** Keeps the booking from ending or changing its driver. It needs no campus lock, because it changes neither. */
function lockBookingForShare({ database }: TransactionContext, bookingId: string): Promise<BookingRow> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', bookingId)
    .forShare()
    .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
}

function listSentMessages(database: Database, { bookingId, userId }: BookingAccess): Promise<BookingMessageRow[]> {
  return database
    .selectFrom('bookingMessages')
    .selectAll()
    .where((builder) => builder.and({ bookingId, senderId: userId, kind: 'message' }))
    .execute();
}

/** A replay returns the stored message, even after the booking has ended. */
export function sendMessage(context: CoreContext, access: BookingAccess, request: MessageRequest): Promise<Message> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { bookingId, userId: senderId } = access;
    const { name: senderName } = await lockUser(transaction, senderId);
    const sentMessages = await listSentMessages(database, access);
    const replayedMessage = sentMessages.find(({ id }) => id === request.id);
    if (replayedMessage) return buildMessageView({ ...replayedMessage, senderName }, senderId);

    const booking = await lockBookingForShare(transaction, bookingId);
    const senderRole = await getParticipantRole(database, booking, senderId);
    const { driverId, rideId, endedAt } = booking;
    if (driverId === null || endedAt !== null || (senderRole === 'rider' && request.rideId !== rideId)) {
      throw new ApiError('MESSAGE_NOT_ALLOWED', `booking ${bookingId} is not open on ride ${request.rideId ?? rideId}`);
    }
    if (sentMessages.length >= MAX_MESSAGE_COUNT) {
      throw new ApiError('MESSAGE_LIMIT_REACHED', `a sender may send ${MAX_MESSAGE_COUNT} messages in one booking`);
    }

    const writtenAt = clampTime(request.writtenAt, { from: booking.createdAt, to: now });
    const row = await database
      .insertInto('bookingMessages')
      .values({ ...request, kind: 'message', bookingId, rideId, senderId, senderRole, writtenAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `message id ${request.id} is in use`));
    const message = { ...row, senderName };
    await deliverMessage(transaction, message, driverId);
    return buildMessageView(message, senderId);
  });
}
