import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { MAX_ROUTINE_COUNT, type RoutineRequest } from '@campus-ride/domain/routines/schemas';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockUser } from '../auth/queries.ts';
import { assertCanBook } from '../bookings/booking-limits.ts';
import { assertCampusJoinable } from '../campuses/email-domains.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { assertPinDistance } from '../quotes/assert-pin-distance.ts';
import { quoteTrip } from '../quotes/quote-trip.ts';
import { applyRoutineEdit, hasSameOptions } from './apply-routine-edit.ts';
import { applyBookedRideAction } from './booked-rides.ts';
import { listRoutines, lockRoutineCampuses, type RoutineKey } from './queries.ts';
import { isRetriedAfterChange, reopenOccurrences } from './reopen-occurrences.ts';
import { runWithCapacityCheck } from './reserve-capacity.ts';

const SCHEDULE_SETTING_NAMES = ['campusId', 'time', 'weekdays', 'endDate'] as const;

function isUnchanged(routine: RoutineRow, request: RoutineRequest): boolean {
  const hasSameSchedule = SCHEDULE_SETTING_NAMES.every((name) => isDeepStrictEqual(routine[name], request[name]));
  return hasSameSchedule && hasSameOptions(routine, request);
}

function assertHasOccurrence(request: RoutineRequest, now: Date): void {
  if (listOccurrences(request, { from: now, to: addMilliseconds(now, WEEK_MS) }).length > 0) return;
  throw new ApiError('ROUTINE_HAS_NO_OCCURRENCE', `no occurrence remains on or before endDate ${request.endDate}`);
}

async function upsertRoutine(
  transaction: TransactionContext,
  { routineId, riderId }: RoutineKey,
  request: Omit<RoutineRequest, 'bookedRideAction'>,
): Promise<RoutineRow> {
  const campus = await getCampus(transaction.database, request.campusId);
  const trip = await quoteTrip(transaction, { campus, userId: riderId }, { ...request, pickupAt: null });
  assertPinDistance(trip);
  const settings = { ...request, pickup: JSON.stringify(trip.pickup), dropOff: JSON.stringify(trip.dropOff) };

  return transaction.database
    .insertInto('routines')
    .values({ ...settings, id: routineId, riderId, activatedAt: transaction.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(settings).where('routines.riderId', '=', riderId))
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `routine id ${routineId} is in use`));
}

/** Creates the routine, or changes it and its undispatched bookings. */
export async function saveRoutine(
  transaction: TransactionContext,
  routineKey: RoutineKey,
  { bookedRideAction, ...request }: RoutineRequest,
): Promise<void> {
  const { routineId, riderId } = routineKey;
  const rider = await lockUser(transaction, riderId);
  assertCanBook(rider);
  await assertCampusJoinable(transaction.database, rider, request.campusId);
  const routines = await listRoutines(transaction.database, riderId);
  const previousRoutine = routines.find((routine) => routine.id === routineId);
  if (previousRoutine && isUnchanged(previousRoutine, request)) return;

  assertHasOccurrence(request, transaction.now);
  if (previousRoutine) {
    await lockRoutineCampuses(transaction, previousRoutine, request.campusId);
  } else if (routines.length >= MAX_ROUTINE_COUNT) {
    throw new ApiError('ROUTINE_LIMIT_REACHED', `user ${riderId} has ${routines.length} routines`);
  }

  await runWithCapacityCheck(
    transaction,
    { ...routineKey, campusId: request.campusId, time: request.time },
    async () => {
      const routine = await upsertRoutine(transaction, routineKey, request);
      const unchangedBookings = previousRoutine ? await applyRoutineEdit(transaction, previousRoutine, routine) : [];
      await reopenOccurrences(transaction, routine, isRetriedAfterChange);
      await applyBookedRideAction(transaction, unchangedBookings, bookedRideAction);
    },
  );
  publishResourceChange(transaction, riderId, 'routines');
}
