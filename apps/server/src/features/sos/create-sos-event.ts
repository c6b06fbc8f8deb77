import { ApiError } from '@campus-ride/domain/api/api-error';
import type { SosReport } from '@campus-ride/domain/sos/schemas';
import { describePosition } from '@campus-ride/domain/sos/sos-texts';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import type { UserRow } from '../auth/queries.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { createLinkToken } from '../tracking/link-token.ts';
import { getRideContext } from './get-ride-context.ts';
import { findLastKnownPosition } from './last-known-position.ts';

export async function createSosEvent(
  database: Database,
  actor: UserRow,
  eventId: string,
  report: SosReport,
): Promise<SosEventRow> {
  const { campusId, bookingId, car, trip } = await getRideContext(database, actor, report);
  const source = { actorType: report.actorType, actorId: actor.id, bookingId, markedSafeAt: null };
  const position = await findLastKnownPosition(database, { ...source, position: report.position });
  const { stops } = await getCampus(database, campusId);

  return database
    .insertInto('sosEvents')
    .values({
      ...source,
      id: eventId,
      campusId,
      position: position && JSON.stringify(position),
      details: JSON.stringify({ locationName: position && describePosition(stops, position), car, trip }),
      contactName: actor.trustedContactName,
      contactPhone: actor.trustedContactPhone,
      linkToken: createLinkToken(),
      wasComposerOpened: report.wasComposerOpened,
      triggeredAt: new Date(report.triggeredAt),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `SOS event id ${eventId} is already in use`));
}
