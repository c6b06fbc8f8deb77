import { ApiError } from '@campus-ride/domain/api/api-error';
import type { SosReport } from '@campus-ride/domain/sos/schemas';
import { describePosition } from '@campus-ride/domain/sos/sos-texts';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { generateLinkToken } from '../tracking/link-token.ts';
import { getRideDetails } from './get-ride-details.ts';
import { findLastKnownPosition } from './last-known-position.ts';

export async function createSosEvent(
  database: Database,
  actor: UserRow,
  eventId: string,
  report: SosReport,
): Promise<SosEventRow> {
  const { campusId, bookingId, car, trip } = await getRideDetails(database, actor, report);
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
      linkToken: generateLinkToken(),
      wasComposerOpened: report.wasComposerOpened,
      triggeredAt: new Date(report.triggeredAt),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `SOS event id ${eventId} is in use`));
}
