import type { BookedRideAction, RoutineStatus } from '@campus-ride/domain/routines/schemas';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { applyBookedRideAction, lockUndispatchedBookings } from './booked-rides.ts';
import { listUpcomingRoutineBookings, lockRoutine, lockRoutineCampuses, type RoutineKey } from './queries.ts';
import { isRetriedAfterChange, reopenOccurrences } from './reopen-occurrences.ts';
import { runWithCapacityCheck } from './reserve-capacity.ts';

const MAX_CONSECUTIVE_NO_SHOW_COUNT = 2;

const EXPLANATION_BY_PAUSE_CAUSE = {
  noShows: 'You missed its last two pickups.',
  campusChanged: 'You changed campus.',
  campusNotLive: 'Campus Ride isn’t running on its campus for now.',
  suspension: 'Your account was suspended.',
};

type PauseCause = keyof typeof EXPLANATION_BY_PAUSE_CAUSE;

async function updateRoutineStatus(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  status: RoutineStatus,
): Promise<RoutineRow> {
  // `reopenClosedDates` updates routines under the campus lock, so that lock precedes the row's.
  await lockCampus(transaction.database, lockedRoutine.campusId);
  publishResourceChange(transaction, lockedRoutine.riderId, 'routines');
  return transaction.database
    .updateTable('routines')
    .set(status === 'active' ? { status, activatedAt: transaction.now } : { status, nextRunAt: null })
    .where('id', '=', lockedRoutine.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function setRoutineStatus(
  transaction: TransactionContext,
  routineKey: RoutineKey,
  { status, bookedRideAction }: { status: RoutineStatus; bookedRideAction?: BookedRideAction },
): Promise<void> {
  const routine = await lockRoutine(transaction, routineKey);
  if (routine.status === status) return;

  if (status === 'paused') {
    await lockRoutineCampuses(transaction, routine);
    await updateRoutineStatus(transaction, routine, status);
    await applyBookedRideAction(transaction, await lockUndispatchedBookings(transaction, routine.id), bookedRideAction);
    return;
  }
  await runWithCapacityCheck(
    transaction,
    { ...routineKey, campusId: routine.campusId, time: routine.time },
    async () => {
      await reopenOccurrences(
        transaction,
        await updateRoutineStatus(transaction, routine, status),
        isRetriedAfterChange,
      );
    },
  );
}

function describeKeptRide(booking: BookingRow): string {
  return `The ride on ${formatDateAndTime(getPickupTime(booking))} is still booked.`;
}

/** A pause that the rider did not request, so it cancels no ride and they are notified. */
export async function pauseRoutine(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  cause: PauseCause,
): Promise<void> {
  if (lockedRoutine.status === 'paused') return;

  await updateRoutineStatus(transaction, lockedRoutine, 'paused');
  const keptBookings = await listUpcomingRoutineBookings(transaction.database, lockedRoutine.id);
  await notifyUser(transaction, lockedRoutine.riderId, {
    kind: 'routinePaused',
    title: `Your routine to ${lockedRoutine.dropOff.name} is paused`,
    body: [
      EXPLANATION_BY_PAUSE_CAUSE[cause],
      ...keptBookings.map(describeKeptRide),
      'Turn the routine back on when you need it.',
    ].join(' '),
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
