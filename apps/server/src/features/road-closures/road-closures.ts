import { ApiError } from '@campus-ride/domain/api/api-error';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RoadClosureRow } from '../../database/tables/road-closures.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { cancelBookings } from '../bookings/cancel-bookings.ts';
import { raiseCampusVersion } from '../campuses/queries.ts';
import { reopenClosedDates } from '../routines/reopen-closed-dates.ts';
import { refreshRoutesJob } from './jobs.ts';
import { planRoadClosure, type NewRoadClosure } from './plan-road-closure.ts';

/** Returns the closure's id. Saving the same stretch and period again replaces its message. */
async function saveRoadClosure(database: Database, closure: Omit<RoadClosureRow, 'id'>): Promise<string> {
  const { campusId, startsAt, endsAt, message } = closure;
  const path = JSON.stringify(closure.path);
  const existingClosure = await database
    .updateTable('roadClosures')
    .set({ message })
    .where((builder) => builder.and({ campusId, startsAt, endsAt }))
    .where(sql<boolean>`path = ${path}::jsonb`)
    .returning('id')
    .executeTakeFirst();
  if (existingClosure) return existingClosure.id;

  const values = { campusId, path, startsAt, endsAt, message };
  const { id } = await database.insertInto('roadClosures').values(values).returning('id').executeTakeFirstOrThrow();
  return id;
}

/** Closes the stretch, and cancels the bookings that it cuts off. Other bookings keep their fares. */
export async function createRoadClosure(
  transaction: TransactionContext,
  closure: NewRoadClosure,
): Promise<{ id: string; cancelledBookings: BookingRow[] }> {
  const { database } = transaction;
  const { campusId, startsAt, endsAt } = closure;
  await lockCampus(database, campusId);
  const { stretch, bookings } = await planRoadClosure(transaction, closure);

  const id = await saveRoadClosure(database, { ...closure, path: stretch.geometry });
  await cancelBookings(transaction, bookings, { reason: 'closure', explanation: closure.message });
  await raiseCampusVersion(database, campusId);
  for (const startAfter of [startsAt, endsAt]) {
    await transaction.enqueueJob(refreshRoutesJob, { campusId }, { startAfter });
  }
  return { id, cancelledBookings: bookings };
}

/** Lists the closures that are in force or still to come, earliest first. */
export function listRoadClosures(database: Database, campusId: string, now: Date): Promise<RoadClosureRow[]> {
  return database
    .selectFrom('roadClosures')
    .selectAll()
    .where('campusId', '=', campusId)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .execute();
}

/** Reopens the road now. Routines book their affected dates again, and other cancelled bookings stay cancelled. */
export async function endRoadClosure(transaction: TransactionContext, closureId: string): Promise<void> {
  const { database, now } = transaction;
  const { campusId, startsAt, endsAt } = await database
    .selectFrom('roadClosures')
    .select(['campusId', 'startsAt', 'endsAt'])
    .where('id', '=', closureId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `road closure ${closureId} does not exist`));
  if (endsAt <= now) return;

  await lockCampus(database, campusId);
  await database
    .updateTable('roadClosures')
    .set({ startsAt: startsAt < now ? startsAt : now, endsAt: now })
    .where('id', '=', closureId)
    .execute();
  await reopenClosedDates(transaction, campusId, { from: startsAt > now ? startsAt : now, to: endsAt });
  await raiseCampusVersion(database, campusId);
  await transaction.enqueueJob(refreshRoutesJob, { campusId });
}
