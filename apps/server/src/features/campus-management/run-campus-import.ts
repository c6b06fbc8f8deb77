import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import type { CampusDirectory } from '../campuses/directory/read-campus-directory.ts';
import { saveCampusDirectory } from '../campuses/import-campus.ts';
import { findCampusId } from '../campuses/queries.ts';
import { listBookingsOutsideHours } from '../service-calendar/service-settings.ts';
import { broadcastCampusChange } from './broadcast-campus-change.ts';
import { buildChangeDetails } from './edit-campus-config.ts';
import { planCampusUpdate, planNewCampus, type CampusImportPlan } from './plan-campus-import.ts';

interface CampusImportResult extends CampusImportPlan {
  /** Null if nothing was saved, because the plan has risks that are not confirmed. */
  campusId: string | null;
  /** The bookings outside the imported service hours. */
  keptBookings: BookingRow[];
}

/** Plans and saves under the campus lock, so that an edit made in between cannot be overwritten unseen. */
export async function runCampusImport(
  transaction: TransactionContext,
  directory: CampusDirectory,
  { actor, reason, isConfirmed }: OperatorRequest & { isConfirmed: boolean },
): Promise<CampusImportResult> {
  const { database } = transaction;
  const storedCampusId = await findCampusId(database, directory.config.slug);
  if (storedCampusId) await lockCampus(database, storedCampusId);
  const plan = storedCampusId ? await planCampusUpdate(database, storedCampusId, directory) : planNewCampus(directory);
  if (plan.risks.length > 0 && !isConfirmed) return { ...plan, campusId: null, keptBookings: [] };

  const campusId = await saveCampusDirectory(database, directory);
  broadcastCampusChange(transaction);
  const details = { ...buildChangeDetails(plan.configChanges), changedStops: plan.stopChanges.length };
  await recordAuditEntry(transaction, actor, { action: 'campus.import', campusId, reason, details });

  const { serviceHours } = directory.config;
  const keptBookings = serviceHours ? await listBookingsOutsideHours(database, campusId, serviceHours) : [];
  return { ...plan, campusId, keptBookings };
}
