import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { EscalationStepRow, IncidentRow } from '../../database/tables/incidents.ts';
import { listOnCallContacts } from '../campuses/on-call-contacts.ts';
import { lockIncident } from '../incident-records/queries.ts';
import { scheduleEscalationStep } from '../incident-records/start-escalation.ts';
import { enqueueStaffSms, listIncidentRecipients } from './incident-recipients.ts';

const NEXT_CONTACT_DELAY_MS = MINUTE_MS;
const REPEAT_INTERVAL_MS = 5 * MINUTE_MS;
const REPEAT_COUNT = HOUR_MS / REPEAT_INTERVAL_MS;

/** The first steps each reach one on-call contact, in order. Each later step repeats the SMS to all of them. */
async function runStep(
  transaction: TransactionContext,
  incident: IncidentRow,
  { incidentId, startAt, stepIndex }: EscalationStepRow,
  publicUrl: string,
): Promise<void> {
  const { database, now } = transaction;
  const contacts = await listOnCallContacts(database, incident.campusId);
  const isRepeat = stepIndex >= contacts.length;
  // A superseded escalation still reaches the end of the list, or a press each minute would reach only its start.
  if (isRepeat && startAt.getTime() !== incident.escalationStartAt?.getTime()) return;

  const recipients = await listIncidentRecipients(database, incidentId);
  const queuedPhones = recipients.filter(({ lastSmsStatus }) => lastSmsStatus === 'queued').map(({ phone }) => phone);
  const dueContacts = contacts
    .filter((_contact, index) => isRepeat || index === stepIndex)
    .filter(({ phone }) => !queuedPhones.includes(phone));
  for (const contact of dueContacts) {
    await enqueueStaffSms(transaction, incident, contact, { publicUrl, hasDetails: !isRepeat });
  }

  // A repeat does not count towards the hour while the gateway refuses every SMS, or reports that each has failed.
  const hasSentSms = recipients.some(({ lastSmsStatus }) => lastSmsStatus === 'sent' || lastSmsStatus === 'delivered');
  const nextStepIndex = isRepeat && !hasSentSms ? stepIndex : stepIndex + 1;
  if (nextStepIndex >= contacts.length + REPEAT_COUNT) return;

  const dueAt = addMilliseconds(now, nextStepIndex < contacts.length ? NEXT_CONTACT_DELAY_MS : REPEAT_INTERVAL_MS);
  await scheduleEscalationStep(transaction, { incidentId, startAt, stepIndex: nextStepIndex }, dueAt);
}

export function escalateIncident(
  context: AppContext,
  { incidentId, stepId }: { incidentId: string; stepId: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const incident = await lockIncident(database, incidentId);
    const step = await database
      .deleteFrom('escalationSteps')
      .where('id', '=', stepId)
      .returningAll()
      .executeTakeFirst();
    if (step) await runStep(transaction, incident, step, context.config.publicUrl);
  });
}
