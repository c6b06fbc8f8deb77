import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { lockUser } from '../auth/queries.ts';
import { selectBookingsAwaitingPickup } from '../booking-records/awaiting-pickup.ts';
import { lockCampuses } from '../booking-records/lock-booking.ts';

export interface RoutineKey {
  routineId: string;
  riderId: string;
}

export function findRoutine(database: Database, { routineId, riderId }: RoutineKey): Promise<RoutineRow | undefined> {
  return database
    .selectFrom('routines')
    .selectAll()
    .where('id', '=', routineId)
    .where('riderId', '=', riderId)
    .executeTakeFirst();
}

export async function getRoutine(database: Database, routineKey: RoutineKey): Promise<RoutineRow> {
  const routine = await findRoutine(database, routineKey);
  if (!routine) throw new ApiError('NOT_FOUND', `routine ${routineKey.routineId} does not exist`);
  return routine;
}

/** A rider's lock guards all of their routines. */
export async function lockRoutine(transaction: TransactionContext, routineKey: RoutineKey): Promise<RoutineRow> {
  await lockUser(transaction, routineKey.riderId);
  return getRoutine(transaction.database, routineKey);
}

export function listRoutines(database: Database, riderId: string): Promise<RoutineRow[]> {
  return database
    .selectFrom('routines')
    .selectAll()
    .where('riderId', '=', riderId)
    .orderBy('time')
    .orderBy('id')
    .execute();
}

/** The routine's open bookings before pickup, earliest first. */
export function listUpcomingRoutineBookings(database: Database, routineId: string): Promise<BookingRow[]> {
  return selectBookingsAwaitingPickup(database).where('routineId', '=', routineId).execute();
}

/**
 * Locks every campus that a change to the routine can touch, in one ordered step. A ride that the rider kept when the
 * routine moved is on another campus than the routine.
 */
export async function lockRoutineCampuses(
  { database }: TransactionContext,
  lockedRoutine: RoutineRow,
  newCampusId: string = lockedRoutine.campusId,
): Promise<void> {
  const bookings = await listUpcomingRoutineBookings(database, lockedRoutine.id);
  await lockCampuses(database, [newCampusId, lockedRoutine.campusId, ...bookings.map(({ campusId }) => campusId)]);
}
