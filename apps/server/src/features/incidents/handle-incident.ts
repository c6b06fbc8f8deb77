import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { assertInScope } from '../campuses/campus-scope.ts';
import { lockIncident } from '../incident-records/queries.ts';
import {
  acknowledgeIncident,
  addIncidentNote,
  replyToIncident,
  resolveIncident,
  type StaffAction,
} from './staff-actions.ts';

const REPEAT_WINDOW_MS = 5 * MINUTE_MS;
const EVENT_TYPES = { note: 'note', reply: 'reply', resolve: 'resolved' } as const;

interface MessageAction {
  type: keyof typeof EVENT_TYPES;
  message: string;
}

export type IncidentAction = { type: 'acknowledge' } | MessageAction;

async function isRepeatedMessage(
  { database, now }: TransactionContext,
  { incidentId, staffName, type, message }: StaffAction & MessageAction,
): Promise<boolean> {
  const storedEvent = await database
    .selectFrom('incidentEvents')
    .select('id')
    .where((builder) => builder.and({ incidentId, staffName, message, type: EVENT_TYPES[type] }))
    .where('createdAt', '>', addMilliseconds(now, -REPEAT_WINDOW_MS))
    .executeTakeFirst();
  return storedEvent !== undefined;
}

function applyAction(transaction: TransactionContext, action: StaffAction & IncidentAction): Promise<unknown> {
  switch (action.type) {
    case 'acknowledge':
      return acknowledgeIncident(transaction, action);
    case 'note':
      return addIncidentNote(transaction, action);
    case 'reply':
      return replyToIncident(transaction, action);
    case 'resolve':
      return resolveIncident(transaction, action);
  }
}

/** Applies `action` and records it in the audit log. A retry after a lost response changes nothing. */
export async function handleIncident(
  transaction: TransactionContext,
  action: StaffAction & IncidentAction,
  actor: OperatorRequest['actor'],
): Promise<void> {
  const { id, campusId, status } = await lockIncident(transaction.database, action.incidentId);
  assertInScope(actor, campusId, `incident ${id}`);
  const isRepeat =
    action.type === 'acknowledge' ? status === 'acknowledged' : await isRepeatedMessage(transaction, action);
  if (isRepeat) return;

  await applyAction(transaction, action);
  await recordAuditEntry(transaction, actor, {
    action: `incident.${action.type}`,
    campusId,
    subject: { type: 'incident', id },
  });
}
