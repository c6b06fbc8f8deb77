import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { broadcastResourceChange } from '../../realtime/user-messages.ts';
import { listUpcomingPickups } from '../booking-records/awaiting-pickup.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { cancelBookings } from '../bookings/cancel-bookings.ts';
import { reopenClosedDates } from '../routines/reopen-closed-dates.ts';

export interface NewClosure {
  campusId: string;
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
  message: string;
}

function assertValidPeriod({ startsAt, endsAt }: NewClosure, now: Date): void {
  if (endsAt > startsAt && endsAt > now) return;
  throw new ApiError(
    'INVALID_REQUEST',
    `endsAt ${endsAt.toISOString()} must be in the future and after startsAt ${startsAt.toISOString()}`,
  );
}

/** Returns the bookings that `addClosure` would cancel, and changes nothing. */
export async function previewClosure(
  { database, now }: TransactionContext,
  closure: NewClosure,
): Promise<BookingRow[]> {
  assertValidPeriod(closure, now);
  // Once the closure has started, a rider who is still waiting would be picked up during it.
  const from = closure.startsAt <= now ? new Date(0) : closure.startsAt;
  return await listUpcomingPickups(database, closure.campusId, { from, to: closure.endsAt });
}

/** Cancels and returns the closure's bookings. Adding the same period again replaces its message. */
export async function addClosure(transaction: TransactionContext, closure: NewClosure): Promise<BookingRow[]> {
  const { database } = transaction;
  const { campusId, startsAt, endsAt, message } = closure;
  await lockCampus(database, campusId);
  const bookings = await previewClosure(transaction, closure);

  await database
    .insertInto('serviceClosures')
    .values({ campusId, startsAt, endsAt, message })
    .onConflict((conflict) => conflict.columns(['campusId', 'endsAt', 'startsAt']).doUpdateSet({ message }))
    .execute();
  await cancelBookings(transaction, bookings, { reason: 'closure', explanation: message });
  broadcastResourceChange(transaction, 'serviceCalendar');
  return bookings;
}

/** Routines book the reopened dates again. Other cancelled bookings stay cancelled. */
export async function removeClosure(transaction: TransactionContext, closureId: string): Promise<void> {
  const closure = await transaction.database
    .selectFrom('serviceClosures')
    .selectAll()
    .where('id', '=', closureId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `closure ${closureId} does not exist`));

  await lockCampus(transaction.database, closure.campusId);
  await transaction.database.deleteFrom('serviceClosures').where('id', '=', closureId).execute();
  await reopenClosedDates(transaction, closure.campusId, { from: closure.startsAt, to: closure.endsAt });
  broadcastResourceChange(transaction, 'serviceCalendar');
}
