import { ApiError } from '@campus-ride/domain/api/api-error';
import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import type { SosEvent, SosSms } from '@campus-ride/domain/sos/schemas';
import { applyDeliveryTimeout } from '@campus-ride/domain/sos/sos-rules';
import type { CoreContext } from '../../context.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { findSms, hasSmsFailed } from '../sms/queries.ts';
import { findSosEvent, listOpenSosEvents } from './queries.ts';
import { getStaffResponse } from './staff-response.ts';

interface SosLogEntry extends SosEventRow, Pick<SosEvent, 'contactSms'> {
  actorName: string | null;
  actorPhone: string | null;
  bookerName: string | null;
  bookerPhone: string | null;
  campusSlug: string;
}

async function findSmsView({ database, clock }: CoreContext, messageId: string | null): Promise<SosSms | null> {
  const message = await findSms(database, messageId);
  if (!message) return null;

  const status = message.status === 'queued' && hasSmsFailed(message) ? 'retrying' : message.status;
  return applyDeliveryTimeout({ status, updatedAt: message.updatedAt.toISOString() }, clock.now());
}

async function findContactSms(context: CoreContext, row: SosEventRow): Promise<SosSms | null> {
  if (row.contactSmsId !== null || !row.isContactSmsDeferred) return findSmsView(context, row.contactSmsId);
  return { status: 'deferred', updatedAt: row.receivedAt.toISOString() };
}

async function getEventView(context: CoreContext, row: SosEventRow): Promise<SosEvent> {
  const { id, actorType, bookingId, position, details, wasComposerOpened, contactName, contactPhone } = row;
  return {
    id,
    actorType,
    bookingId,
    position,
    details,
    wasComposerOpened,
    triggeredAt: row.triggeredAt.toISOString(),
    isMarkedSafe: row.markedSafeAt !== null,
    contact: contactName !== null && contactPhone !== null ? { name: contactName, phone: contactPhone } : null,
    contactSms: await findContactSms(context, row),
    safeSms: await findSmsView(context, row.safeSmsId),
    staff: await getStaffResponse(context.database, row.incidentId),
  };
}

export async function getSosEvent(context: CoreContext, actorId: string, eventId: string): Promise<SosEvent> {
  const row = await findSosEvent(context.database, actorId, eventId);
  if (!row) throw new ApiError('NOT_FOUND', `SOS event ${eventId} does not exist`);
  return getEventView(context, row);
}

/** The latest press that is still open. Marking it safe ends the others. */
export async function findOpenSosEvent(context: CoreContext, actorId: string): Promise<SosEvent | null> {
  const rows = await listOpenSosEvents(context.database, actorId, context.clock.now());
  const row = rows.toSorted((first, second) => first.triggeredAt.getTime() - second.triggeredAt.getTime()).at(-1);
  return row ? getEventView(context, row) : null;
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
