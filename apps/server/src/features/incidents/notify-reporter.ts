import type { NotificationTarget } from '@campus-ride/domain/notifications/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getUser } from '../auth/queries.ts';
import { findIncidentReporter } from '../incident-records/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { isReport } from './own-reports.ts';

const TITLE_BUILDERS = {
  acknowledged: (subject: string): string => `Campus staff have your ${subject}`,
  reply: (subject: string): string => `Campus staff replied to your ${subject}`,
  resolved: (subject: string): string => `Campus staff closed your ${subject}`,
};

function selectTarget(incident: IncidentRow, { role }: IncidentPersonRow): NotificationTarget {
  if (isReport(incident)) return { type: role === 'driver' ? 'driverReport' : 'report', id: incident.id };
  return { type: role === 'driver' ? 'drive' : 'safety' };
}

/** Returns undefined if the incident has no reporter, or their account is deleted. */
export async function findReachableReporter(
  database: Database,
  incident: IncidentRow,
): Promise<IncidentPersonRow | undefined> {
  const reporter = await findIncidentReporter(database, incident);
  if (!reporter?.userId) return undefined;
  const { deletedAt } = await getUser(database, reporter.userId);
  return deletedAt ? undefined : reporter;
}

/** Returns false if the incident has no reachable reporter. */
export async function notifyReporter(
  transaction: TransactionContext,
  incident: IncidentRow,
  eventType: keyof typeof TITLE_BUILDERS,
  body: string,
): Promise<boolean> {
  const reporter = await findReachableReporter(transaction.database, incident);
  if (!reporter?.userId) return false;

  await notifyUser(transaction, reporter.userId, {
    kind: 'incidentUpdate',
    title: TITLE_BUILDERS[eventType](incident.kind === 'sos' ? 'SOS' : 'report'),
    body,
    target: selectTarget(incident, reporter),
  });
  publishResourceChange(transaction, reporter.userId, isReport(incident) ? 'reports' : 'sos');
  return true;
}
