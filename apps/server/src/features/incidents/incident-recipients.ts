import type { OnCallContact } from '@campus-ride/domain/campus-config/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { IncidentRecipientRow, IncidentRow } from '../../database/tables/incidents.ts';
import type { SmsStatus } from '../../database/tables/sms.ts';
import { addIncidentEvent } from '../incident-records/add-incident-event.ts';
import { findIncidentReporter } from '../incident-records/queries.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { cancelQueuedSms } from '../sms/record-delivery-report.ts';
import { generateLinkToken } from '../tracking/link-token.ts';
import { composeDetailsSms, composeLinkSms } from './staff-sms.ts';

export const STAFF_PAGE_PATH = '/t/staff';

interface StaffSmsOptions {
  publicUrl: string;
  hasDetails: boolean;
}

export function listIncidentRecipients(
  database: Database,
  incidentId: string,
): Promise<(IncidentRecipientRow & { lastSmsStatus: SmsStatus | null })[]> {
  return database
    .selectFrom('incidentRecipients')
    .leftJoin('smsMessages', 'smsMessages.id', 'incidentRecipients.lastSmsId')
    .selectAll('incidentRecipients')
    .select('smsMessages.status as lastSmsStatus')
    .where('incidentId', '=', incidentId)
    .execute();
}

export function findRecipientByToken(database: Database, token: string): Promise<IncidentRecipientRow | undefined> {
  return database.selectFrom('incidentRecipients').selectAll().where('token', '=', token).executeTakeFirst();
}

/** Returns the recipient's token, which is the same in each of their SMS messages. */
async function saveRecipient(database: Database, incidentId: string, { name, phone }: OnCallContact): Promise<string> {
  const recipient = await database
    .insertInto('incidentRecipients')
    .values({ incidentId, name, phone, token: generateLinkToken() })
    .onConflict((conflict) => conflict.columns(['incidentId', 'phone']).doUpdateSet({ name }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return recipient.token;
}

/** Sends `contact` their own link to the staff page. */
export async function enqueueStaffSms(
  transaction: TransactionContext,
  incident: IncidentRow,
  contact: OnCallContact,
  { publicUrl, hasDetails }: StaffSmsOptions,
): Promise<void> {
  const { database } = transaction;
  const token = await saveRecipient(database, incident.id, contact);
  const reporter = await findIncidentReporter(database, incident);
  const sms = { to: contact.phone, purpose: 'operatorAlert' } as const;

  const linkText = composeLinkSms(incident, reporter, `${publicUrl}${STAFF_PAGE_PATH}/${token}`);
  const smsId = await enqueueSms(transaction, { ...sms, text: linkText });
  if (hasDetails) {
    await enqueueSms(transaction, { ...sms, text: await composeDetailsSms(database, incident), precedingSmsId: smsId });
  }

  await database.updateTable('incidentRecipients').set({ lastSmsId: smsId }).where('token', '=', token).execute();
  await addIncidentEvent(transaction, incident.id, { type: 'sms', recipientName: contact.name, smsId });
}

export async function cancelStaffSms(transaction: TransactionContext, incidentId: string): Promise<void> {
  for (const { lastSmsId } of await listIncidentRecipients(transaction.database, incidentId)) {
    if (lastSmsId !== null) await cancelQueuedSms(transaction, lastSmsId);
  }
}
