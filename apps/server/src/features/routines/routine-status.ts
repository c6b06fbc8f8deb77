import type { RoutineStatus } from '@campus-ride/domain/routines/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { bookDueOccurrences } from './book-due-occurrences.ts';
import { releaseOccurrences } from './release-occurrences.ts';

const MAX_CONSECUTIVE_NO_SHOW_COUNT = 2;

const EXPLANATION_BY_PAUSE_CAUSE = {
  noShows: 'You missed its last two pickups.',
  campusChanged: 'You changed campus.',
  campusNotLive: 'Campus Ride isn’t running on its campus for now.',
  suspension: 'Your account was suspended.',
};

type PauseCause = keyof typeof EXPLANATION_BY_PAUSE_CAUSE;

export async function setRoutineStatus(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  status: RoutineStatus,
): Promise<void> {
  if (lockedRoutine.status === status) return;

  const routine = await transaction.database
    .updateTable('routines')
    .set(status === 'active' ? { status, activatedAt: transaction.now } : { status, nextRunAt: null })
    .where('id', '=', lockedRoutine.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishResourceChange(transaction, routine.riderId, 'routines');

  if (status === 'active') await bookDueOccurrences(transaction, routine);
  else await releaseOccurrences(transaction, routine);
}

/** A pause that the rider did not request, so they are notified. */
export async function pauseRoutine(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  cause: PauseCause,
): Promise<void> {
  if (lockedRoutine.status === 'paused') return;

  await setRoutineStatus(transaction, lockedRoutine, 'paused');
  await notifyUser(transaction, lockedRoutine.riderId, {
    kind: 'routinePaused',
    title: `Your routine to ${lockedRoutine.dropOff.name} is paused`,
    body: `${EXPLANATION_BY_PAUSE_CAUSE[cause]} Turn the routine back on when you need it.`,
    target: { type: 'routines' },
  });
}

/** Only completed bookings and no-shows count, so a `noDriver` booking does not interrupt a sequence of no-shows. */
export async function pauseAfterNoShows(transaction: TransactionContext, lockedRoutine: RoutineRow): Promise<void> {
  const recentBookings = await transaction.database
    .selectFrom('bookings')
    .select('cancellationReason')
    .where('routineId', '=', lockedRoutine.id)
    .where('endedAt', '>', lockedRoutine.activatedAt)
    .where((builder) => builder.or({ status: 'completed', cancellationReason: 'noShow' }))
    .orderBy('endedAt', 'desc')
    .limit(MAX_CONSECUTIVE_NO_SHOW_COUNT)
    .execute();
  const noShowCount = recentBookings.filter((booking) => booking.cancellationReason === 'noShow').length;
  if (noShowCount < MAX_CONSECUTIVE_NO_SHOW_COUNT) return;
  await pauseRoutine(transaction, lockedRoutine, 'noShows');
}
