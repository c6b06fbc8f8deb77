import {
  applyConfigEdit,
  listConfigChanges,
  type ConfigChange,
} from '@campus-ride/domain/campus-config/config-changes';
import type { ConfigEdit } from '@campus-ride/domain/campus-config/schemas';
import type { AuditDetails } from '@campus-ride/domain/console/audit-log';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { saveOnCallContacts } from '../campuses/on-call-contacts.ts';
import { saveCampusConfig } from '../campuses/save-campus-config.ts';
import { setPickupCapacity, setServiceHours } from '../service-calendar/service-settings.ts';
import { broadcastCampusChange } from './broadcast-campus-change.ts';
import { getCampusConfig } from './get-campus-config.ts';

/** An audit entry cannot be erased, so it omits the values of these. */
const PERSONAL_KEYS = ['onCall', 'operatorSmsNumber'];

export function buildChangeDetails(changes: ConfigChange[]): AuditDetails {
  return Object.fromEntries(
    changes.map(({ key, label, before, after }) => [
      label.toLowerCase(),
      PERSONAL_KEYS.includes(key) ? 'changed' : `${before} → ${after}`,
    ]),
  );
}

/** Existing bookings keep their fares and times. Returns those that are outside new service hours. */
export async function editCampusConfig(
  transaction: TransactionContext,
  { campusId, ...edit }: ConfigEdit & { campusId: string },
  { actor, reason }: OperatorRequest,
): Promise<BookingRow[]> {
  const { database } = transaction;
  await lockCampus(database, campusId);
  const config = await getCampusConfig(database, campusId);
  const changes = listConfigChanges(config, edit);

  // These three leave the campus's version as it is, which spares each app a download of the map.
  const { serviceHours, pickupCapacity, onCall, ...versionedEdit } = edit;
  if (pickupCapacity !== undefined) await setPickupCapacity(database, campusId, pickupCapacity);
  if (onCall) await saveOnCallContacts(database, campusId, onCall);
  const keptBookings = serviceHours ? await setServiceHours(transaction, campusId, serviceHours) : [];

  if (listConfigChanges(config, versionedEdit).length > 0) {
    await saveCampusConfig(database, applyConfigEdit(config, edit), (await getCampus(database, campusId)).boundary);
    broadcastCampusChange(transaction);
  }
  if (changes.length > 0) {
    const changedKeys = changes.map(({ key }) => key);
    const editedKeys = sql<string[]>`array(select distinct unnest(edited_keys || ${changedKeys}::text[]))`;
    await database.updateTable('campuses').set({ editedKeys }).where('id', '=', campusId).execute();
    await recordAuditEntry(transaction, actor, {
      action: 'campus.edit',
      campusId,
      reason,
      details: buildChangeDetails(changes),
    });
  }
  return keptBookings;
}
