import { SOS_LINK_LIFETIME_MS } from '@campus-ride/domain/sos/schemas';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';

export function findSosEvent(database: Database, actorId: string, eventId: string): Promise<SosEventRow | undefined> {
  return database
    .selectFrom('sosEvents')
    .selectAll()
    .where('id', '=', eventId)
    .where('actorId', '=', actorId)
    .executeTakeFirst();
}

/** The events whose links still follow the actor, in order of arrival. */
export function listOpenSosEvents(database: Database, actorId: string, now: Date): Promise<SosEventRow[]> {
  return database
    .selectFrom('sosEvents')
    .selectAll()
    .where('actorId', '=', actorId)
    .where('markedSafeAt', 'is', null)
    .where('triggeredAt', '>', addMilliseconds(now, -SOS_LINK_LIFETIME_MS))
    .orderBy('sequenceNumber')
    .execute();
}
