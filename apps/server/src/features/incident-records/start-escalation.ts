import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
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

/**
 * Withdraws any acknowledgement and escalates from the first on-call contact. A restart within
 * `MIN_RESTART_INTERVAL_MS` of the previous start is deferred to the end of that interval.
 */
export async function startEscalation(transaction: TransactionContext, incident: IncidentRow): Promise<void> {
  const { database, now } = transaction;
  const { id: incidentId, escalationStartAt: previousStartAt } = incident;
  const incidentUpdate = database.updateTable('incidents').where('id', '=', incidentId);

  await incidentUpdate.set({ isUrgent: true, status: 'open', acknowledgedAt: null }).execute();
  if (previousStartAt && previousStartAt > now) return;

  const earliestStartAt = previousStartAt ? addMilliseconds(previousStartAt, MIN_RESTART_INTERVAL_MS) : now;
  const startAt = earliestStartAt > now ? earliestStartAt : now;
  await incidentUpdate.set({ escalationStartAt: startAt }).execute();
  await scheduleEscalationStep(transaction, { incidentId, startAt, stepIndex: 0 }, startAt);
}
