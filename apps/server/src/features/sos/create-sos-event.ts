import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import { describePosition } from '@campus-ride/domain/sos/describe-position';
import type { SosReport } from '@campus-ride/domain/sos/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { findLastKnownPosition } from '../incident-records/sos-position.ts';
import { generateLinkToken } from '../tracking/link-token.ts';
import { getRideDetails } from './get-ride-details.ts';
import { escalatePress } from './sos-incident.ts';

/** Stores a press with the current ride and contact, and alerts the campus's staff. */
export async function createSosEvent(
  transaction: TransactionContext,
  actor: Profile,
  eventId: string,
  report: SosReport,
): Promise<SosEventRow> {
  const { database, now } = transaction;
  const { actorType } = report;
  const ride = await getRideDetails(database, actor, report);
  const { campusId, bookingId, car, trip, riderNames } = ride;
  const source = { actorType, actorId: actor.id, bookingId, markedSafeAt: null };
  const position = await findLastKnownPosition(database, { ...source, position: report.position });
  const { stops } = await getCampus(database, campusId);

  return database
    .insertInto('sosEvents')
    .values({
      ...source,
      id: eventId,
      campusId,
      incidentId: await escalatePress(transaction, { eventId, actor, actorType, ride }),
      position: position && JSON.stringify(position),
      details: JSON.stringify({ locationName: position && describePosition(stops, position), car, trip, riderNames }),
      contactName: actor.trustedContact?.name,
      contactPhone: actor.trustedContact?.phone,
      linkToken: generateLinkToken(),
      wasComposerOpened: report.wasComposerOpened,
      triggeredAt: new Date(report.triggeredAt),
      receivedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `SOS event id ${eventId} is in use`));
}
