import { ApiError } from '@campus-ride/domain/api/api-error';
import type { StopDetails } from '@campus-ride/domain/campus-config/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { StoredStop } from '../../database/tables/campuses.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { createNameKey } from '../campuses/match-stops.ts';
import { listStoredStops, raiseCampusVersion } from '../campuses/queries.ts';
import { assertValidPinPosition } from '../pins/resolve-location.ts';
import { getCampusRoads } from '../routing/campus-roads.ts';
import { createRoadNameFinder } from '../routing/create-road-name-finder.ts';
import { broadcastCampusChange } from './broadcast-campus-change.ts';
import { listStopDifferences } from './stop-changes.ts';

interface StopSelection {
  campusId: string;
  id: string;
}

/** Returns the row that the stop replaces. Adding the name of a removed stop restores it, with its saved trips. */
async function claimStopName(
  database: Database,
  { campusId, id }: StopSelection,
  nameKey: string,
): Promise<StoredStop | undefined> {
  const storedStops = await listStoredStops(database, campusId);
  const storedStop = storedStops.find((stop) => stop.id === id);
  const nameOwner = storedStops.find((stop) => stop.nameKey === nameKey && stop.id !== id);
  if (nameOwner?.isActive) {
    throw new ApiError('STOP_NAME_IN_USE', `stop ${nameOwner.id} has the name ${nameOwner.name}`);
  }

  if (storedStop && nameOwner) {
    await database.updateTable('stops').set({ nameKey: nameOwner.id }).where('id', '=', nameOwner.id).execute();
  }
  return storedStop ?? nameOwner;
}

/** Adds the stop if its id is unknown. Existing bookings keep the stop's previous name and position. */
export async function saveStop(
  transaction: TransactionContext,
  stop: StopDetails & StopSelection,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { database, routerProvider } = transaction;
  const { id, campusId, ...details } = stop;
  await lockCampus(database, campusId);
  const campus = await getCampus(database, campusId);
  assertValidPinPosition(campus, await routerProvider.getRouter(campus, null), stop);

  const nameKey = createNameKey(stop.name);
  const storedStop = await claimStopName(database, stop, nameKey);
  const differences = listStopDifferences(storedStop, stop);
  if (differences.length === 0) return;

  const roadName = createRoadNameFinder((await getCampusRoads(database, campusId)).network)(stop);
  const values = { ...details, nameKey, roadName, isActive: true, isEdited: true };
  await database
    .insertInto('stops')
    .values({ ...values, campusId, id: storedStop?.id ?? id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values).where('stops.campusId', '=', campusId))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `stop ${id} is not on campus ${campusId}`));

  await raiseCampusVersion(database, campusId);
  broadcastCampusChange(transaction);
  const action = storedStop?.isActive ? 'stop.edit' : 'stop.add';
  await recordAuditEntry(transaction, actor, {
    action,
    campusId,
    reason,
    details: { stop: stop.name, change: differences.join(', ') },
  });
}

/** Does nothing if the campus has no such stop. Existing bookings are kept. */
export async function removeStop(
  transaction: TransactionContext,
  { campusId, id }: StopSelection,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { database } = transaction;
  await lockCampus(database, campusId);
  const { stops } = await getCampus(database, campusId);
  const stop = stops.find((candidate) => candidate.id === id);
  if (!stop) return;
  if (stops.length === 1) throw new ApiError('LAST_STOP_REQUIRED', `stop ${id} is the only stop of campus ${campusId}`);

  await database.updateTable('stops').set({ isActive: false, isEdited: true }).where('id', '=', id).execute();
  await raiseCampusVersion(database, campusId);
  broadcastCampusChange(transaction);
  await recordAuditEntry(transaction, actor, { action: 'stop.remove', campusId, reason, details: { stop: stop.name } });
}
