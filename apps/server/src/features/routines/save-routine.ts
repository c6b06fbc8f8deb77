import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { findBookingWindowError } from '@campus-ride/domain/bookings/booking-window';
import { isSameTrip } from '@campus-ride/domain/bookings/is-same-trip';
import { listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { MAX_ROUTINE_COUNT, type RoutineRequest } from '@campus-ride/domain/routines/schemas';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockUser } from '../auth/queries.ts';
import { lockCampuses } from '../booking-records/lock-booking.ts';
import { assertCanBook } from '../bookings/booking-limits.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { quoteTrip } from '../quotes/quote-trip.ts';
import { bookDueOccurrences } from './book-due-occurrences.ts';
import { notifyNotBooked } from './book-occurrence.ts';
import { listRoutines, type RoutineKey } from './queries.ts';
import { releaseOccurrences } from './release-occurrences.ts';

const RIDE_SETTING_NAMES = ['campusId', 'time', 'paymentMethod', 'remainderMethod'] as const;

/** Compares everything except the dates on which the routine runs. */
function isSameRide(routine: RoutineRow, request: RoutineRequest): boolean {
  return isSameTrip(routine, request) && RIDE_SETTING_NAMES.every((name) => routine[name] === request[name]);
}

function isUnchanged(routine: RoutineRow, request: RoutineRequest): boolean {
  const hasSameDates = routine.endDate === request.endDate && isDeepStrictEqual(routine.weekdays, request.weekdays);
  return hasSameDates && isSameRide(routine, request);
}

function findOccurrenceOnDate(request: RoutineRequest, instant: Date): Date | undefined {
  const day = convertToCampusTime(instant);
  return listOccurrences(request, { from: day.startOf('day').toDate(), to: day.endOf('day').toDate() })[0];
}

/** An unaffected booking is kept, because its replacement could cost more or be too close to its pickup to book. */
async function cancelAffectedBookings(
  transaction: TransactionContext,
  routine: RoutineRow,
  request: RoutineRequest,
): Promise<void> {
  const isUnaffected = (pickupAt: Date): boolean =>
    isSameRide(routine, request) && findOccurrenceOnDate(request, pickupAt) !== undefined;

  for (const pickupAt of await releaseOccurrences(transaction, routine, isUnaffected)) {
    const replacementAt = findOccurrenceOnDate(request, pickupAt);
    if (!replacementAt || !findBookingWindowError(replacementAt, transaction.now)) continue;

    const explanation = 'Your change cancelled this ride, and it’s too soon to book it ahead. Book a ride now instead.';
    await notifyNotBooked(transaction, routine.riderId, replacementAt, explanation);
  }
}

function assertHasOccurrence(request: RoutineRequest, now: Date): void {
  if (listOccurrences(request, { from: now, to: addMilliseconds(now, WEEK_MS) }).length > 0) return;
  throw new ApiError('ROUTINE_HAS_NO_OCCURRENCE', `no occurrence remains on or before endDate ${request.endDate}`);
}

async function upsertRoutine(
  transaction: TransactionContext,
  { routineId, riderId }: RoutineKey,
  request: RoutineRequest,
): Promise<RoutineRow> {
  const campus = await getCampus(transaction.database, request.campusId);
  const trip = await quoteTrip(transaction, { campus, userId: riderId }, { ...request, pickupAt: null });
  const settings = { ...request, pickup: JSON.stringify(trip.pickup), dropOff: JSON.stringify(trip.dropOff) };

  return transaction.database
    .insertInto('routines')
    .values({ ...settings, id: routineId, riderId, activatedAt: transaction.now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(settings).where('routines.riderId', '=', riderId))
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `routine id ${routineId} is in use`));
}

/** Creates the routine, or changes its settings and replaces the undispatched bookings that they affect. */
export async function saveRoutine(
  transaction: TransactionContext,
  routineKey: RoutineKey,
  request: RoutineRequest,
): Promise<void> {
  const { routineId, riderId } = routineKey;
  assertCanBook(await lockUser(transaction, riderId));
  const routines = await listRoutines(transaction.database, riderId);
  const previousRoutine = routines.find((routine) => routine.id === routineId);
  if (previousRoutine && isUnchanged(previousRoutine, request)) return;

  assertHasOccurrence(request, transaction.now);
  if (previousRoutine) {
    await lockCampuses(transaction.database, [previousRoutine.campusId, request.campusId]);
    await cancelAffectedBookings(transaction, previousRoutine, request);
  } else if (routines.length >= MAX_ROUTINE_COUNT) {
    throw new ApiError('ROUTINE_LIMIT_REACHED', `user ${riderId} has ${routines.length} routines`);
  }

  await bookDueOccurrences(transaction, await upsertRoutine(transaction, routineKey, request));
  publishResourceChange(transaction, riderId, 'routines');
}
