import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { AuditDetails } from '@campus-ride/domain/console/audit-log';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { addAnnouncement, removeAnnouncement, type NewAnnouncement } from '../announcements/announcements.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { buildScopeFilter } from '../campuses/campus-scope.ts';
import type { NewRoadClosure } from '../road-closures/plan-road-closure.ts';
import { createRoadClosure, endRoadClosure } from '../road-closures/road-closures.ts';
import { addClosure, removeClosure, type NewClosure } from '../service-calendar/closures.ts';

const REMOVAL_BY_TABLE = {
  serviceClosures: { action: 'closure.remove', removeRecord: removeClosure },
  roadClosures: { action: 'roadClosure.end', removeRecord: endRoadClosure },
  announcements: { action: 'announcement.remove', removeRecord: removeAnnouncement },
} as const;

export type CalendarTable = keyof typeof REMOVAL_BY_TABLE;

function buildClosureDetails({ startsAt, endsAt, message }: NewClosure, bookings: BookingRow[]): AuditDetails {
  return {
    from: formatDateAndTime(startsAt),
    until: formatDateAndTime(endsAt),
    message,
    cancelledBookings: bookings.length,
  };
}

/** Returns the cancelled bookings. */
export async function closeService(
  transaction: TransactionContext,
  closure: NewClosure,
  { actor, reason }: OperatorRequest,
): Promise<BookingRow[]> {
  const bookings = await addClosure(transaction, closure);
  const details = buildClosureDetails(closure, bookings);
  await recordAuditEntry(transaction, actor, { action: 'closure.add', campusId: closure.campusId, reason, details });
  return bookings;
}

export async function closeRoad(
  transaction: TransactionContext,
  closure: NewRoadClosure,
  { actor, reason }: OperatorRequest,
): ReturnType<typeof createRoadClosure> {
  const result = await createRoadClosure(transaction, closure);
  const details = buildClosureDetails(closure, result.cancelledBookings);
  await recordAuditEntry(transaction, actor, {
    action: 'roadClosure.add',
    campusId: closure.campusId,
    reason,
    details,
  });
  return result;
}

/** A repeat changes nothing. Throws ID_CONFLICT if `announcement.id` is stored with other details. */
export async function postAnnouncement(
  transaction: TransactionContext,
  announcement: Required<NewAnnouncement>,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { database } = transaction;
  const { id, campusId, audience, message, endsAt } = announcement;
  await lockCampus(database, campusId);
  const storedAnnouncement = await database
    .selectFrom('announcements')
    .select(['campusId', 'audience', 'message', 'endsAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (isDeepStrictEqual(storedAnnouncement, { campusId, audience, message, endsAt })) return;
  if (storedAnnouncement) throw new ApiError('ID_CONFLICT', `id ${id} belongs to an announcement with other details`);

  await addAnnouncement(transaction, announcement);
  const details = { audience, message, until: formatDateAndTime(endsAt) };
  await recordAuditEntry(transaction, actor, { action: 'announcement.add', campusId, reason, details });
}

/** Returns false, and changes nothing, if the actor's campuses have no such record. */
export async function endCalendarRecord(
  transaction: TransactionContext,
  { table, id }: { table: CalendarTable; id: string },
  { actor, reason }: OperatorRequest,
): Promise<boolean> {
  const record = await transaction.database
    .selectFrom(table)
    .select(['campusId', 'message', 'endsAt'])
    .where('id', '=', id)
    .where(buildScopeFilter(actor, 'campusId'))
    .executeTakeFirst();
  if (!record) return false;

  const { action, removeRecord } = REMOVAL_BY_TABLE[table];
  const { campusId, message, endsAt } = record;
  await removeRecord(transaction, id);
  if (endsAt > transaction.now) {
    await recordAuditEntry(transaction, actor, { action, campusId, reason, details: { message } });
  }
  return true;
}
