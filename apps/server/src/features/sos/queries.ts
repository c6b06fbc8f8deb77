import { ApiError } from '@campus-ride/domain/api/api-error';
import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import { applyDeliveryTimeout } from '@campus-ride/domain/sos/alert-rules';
import type { SosEvent } from '@campus-ride/domain/sos/schemas';
import type { CoreContext } from '../../context.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';

interface SosLogEntry extends SosEventRow, Pick<SosEvent, 'contactSms'> {
  actorName: string | null;
  actorPhone: string | null;
  bookerName: string | null;
  bookerPhone: string | null;
  campusSlug: string;
}

async function findContactSms({ database, clock }: CoreContext, row: SosEventRow): Promise<SosEvent['contactSms']> {
  if (row.contactSmsId === null || row.contactName === null) return null;

  const { status, updatedAt } = await database
    .selectFrom('smsMessages')
    .select(['status', 'updatedAt'])
    .where('id', '=', row.contactSmsId)
    .executeTakeFirstOrThrow();
  return {
    contactName: row.contactName,
    status: applyDeliveryTimeout(status, updatedAt, clock.now()),
    updatedAt: updatedAt.toISOString(),
  };
}

async function getEventView(context: CoreContext, row: SosEventRow): Promise<SosEvent> {
  const { id, actorType, bookingId, position, details, wasComposerOpened } = row;
  return {
    id,
    actorType,
    bookingId,
    position,
    details,
    wasComposerOpened,
    triggeredAt: row.triggeredAt.toISOString(),
    isMarkedSafe: row.markedSafeAt !== null,
    contactSms: await findContactSms(context, row),
  };
}

export async function getSosEvent(context: CoreContext, actorId: string, eventId: string): Promise<SosEvent> {
  const row = await context.database
    .selectFrom('sosEvents')
    .selectAll()
    .where('id', '=', eventId)
    .where('actorId', '=', actorId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `SOS event ${eventId} does not exist`));
  return getEventView(context, row);
}

export async function listSosEvents(
  context: CoreContext,
  actorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SosEvent>> {
  const actorEvents = context.database.selectFrom('sosEvents').where('actorId', '=', actorId);
  const pageEvents = cursor
    ? actorEvents.where('sequenceNumber', '<', actorEvents.select('sequenceNumber').where('id', '=', cursor))
    : actorEvents;

  const rows = await pageEvents
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(await Promise.all(rows.map((row) => getEventView(context, row))), limit);
}

/** Every actor's events, newest first. */
export async function listSosLog(context: CoreContext, since: Date): Promise<SosLogEntry[]> {
  const rows = await context.database
    .selectFrom('sosEvents')
    .innerJoin('users', 'users.id', 'sosEvents.actorId')
    .innerJoin('campuses', 'campuses.id', 'sosEvents.campusId')
    .leftJoin('bookings', 'bookings.id', 'sosEvents.bookingId')
    .leftJoin('users as booker', 'booker.id', 'bookings.riderId')
    .selectAll('sosEvents')
    .select(['users.name as actorName', 'users.phone as actorPhone', 'campuses.slug as campusSlug'])
    .select(['booker.name as bookerName', 'booker.phone as bookerPhone'])
    .where('triggeredAt', '>=', since)
    .orderBy('triggeredAt', 'desc')
    .execute();
  return Promise.all(rows.map(async (row) => ({ ...row, contactSms: await findContactSms(context, row) })));
}
