import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { EscalationStepRow, IncidentRow } from '../../database/tables/incidents.ts';
import { escalateIncidentJob } from './job-definitions.ts';

const MIN_RESTART_INTERVAL_MS = MINUTE_MS;

export async function scheduleEscalationStep(
  transaction: TransactionContext,
  step: Omit<EscalationStepRow, 'id'>,
  dueAt: Date,
): Promise<void> {
  const payload = await transaction.database
    .insertInto('escalationSteps')
    .values(step)
    .returning(['incidentId', 'id as stepId'])
    .executeTakeFirstOrThrow();
  await transaction.enqueueJob(escalateIncidentJob, payload, { startAfter: dueAt });
}

/** Whether an escalation is scheduled whose first SMS is not queued yet. */
export async function isEscalationPending(database: Database, incidentId: string): Promise<boolean> {
  const firstStep = await database
    .selectFrom('escalationSteps')
    .select('id')
    .where('incidentId', '=', incidentId)
    .where('stepIndex', '=', 0)
    .executeTakeFirst();
  return firstStep !== undefined;
}

function calculateStartTime(previousStartAt: Date | null, now: Date): Date {
  if (previousStartAt === null) return now;
  // An acknowledgement cancelled that escalation before it started, so its start time is free.
  if (previousStartAt > now) return previousStartAt;
  return new Date(Math.max(now.getTime(), previousStartAt.getTime() + MIN_RESTART_INTERVAL_MS));
}

/**
 * Withdraws any acknowledgement and escalates from the first on-call contact. A restart within
 * `MIN_RESTART_INTERVAL_MS` of the previous start is deferred to the end of that interval.
 */
export async function startEscalation(transaction: TransactionContext, incident: IncidentRow): Promise<void> {
  const { database, now } = transaction;
  const incidentUpdate = database.updateTable('incidents').where('id', '=', incident.id);

  await incidentUpdate.set({ isUrgent: true, status: 'open', acknowledgedAt: null }).execute();
  if (await isEscalationPending(database, incident.id)) return;

  const startAt = calculateStartTime(incident.escalationStartAt, now);
  await incidentUpdate.set({ escalationStartAt: startAt }).execute();
  await scheduleEscalationStep(transaction, { incidentId: incident.id, startAt, stepIndex: 0 }, startAt);
}
