import type { AuditAction } from '@campus-ride/domain/console/audit-actions';
import type { AuditDetails, AuditSubject } from '@campus-ride/domain/console/audit-log';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';

const REPEATED_VIEW_WINDOW_MS = 15 * MINUTE_MS;

export interface AuditActor {
  /** The staff member's id, or null for an action outside the console. */
  id: string | null;
  name: string;
  /** The default `requestId` of the entries recorded for this actor. */
  requestId?: string;
}

/** Who asks for an operator's operation, within which campuses, and why. */
export interface OperatorRequest {
  actor: AuditActor & CampusScope;
  reason?: string;
}

export interface NewAuditEntry {
  action: AuditAction;
  /** The admins of this campus can read the entry. Only the CLI lists an entry without a campus. */
  campusId: string | null;
  subject?: AuditSubject;
  reason?: string;
  details?: AuditDetails;
  /** The id of an idempotent request. Its replay adds no second entry for the same `action` and `subject`. */
  requestId?: string;
}

/** Call it in the transaction of the change, so that neither commits without the other. */
export async function recordAuditEntry(
  { database, now }: Pick<TransactionContext, 'database' | 'now'>,
  actor: AuditActor,
  { action, campusId, subject, reason, details = {}, requestId = actor.requestId }: NewAuditEntry,
): Promise<void> {
  await database
    .insertInto('auditEntries')
    .values({
      staffId: actor.id,
      actorName: actor.name,
      action,
      campusId,
      subjectType: subject?.type,
      subjectId: subject?.id,
      reason,
      details,
      requestId,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Records that `actor` opened the record of `subject`. An open console page polls its record, so a staff member's
 * repeats within `REPEATED_VIEW_WINDOW_MS` add no entry.
 */
export function recordAuditView(
  context: CoreContext,
  actor: AuditActor,
  subject: AuditSubject & { type: Exclude<AuditSubject['type'], 'staff'> },
  campusId: string | null,
): Promise<void> {
  const action = `${subject.type}.view` as const;

  return runInTransaction(context, async (transaction) => {
    const recentEntry = await transaction.database
      .selectFrom('auditEntries')
      .select('id')
      .where('subjectId', '=', subject.id)
      .where('createdAt', '>', addMilliseconds(transaction.now, -REPEATED_VIEW_WINDOW_MS))
      .where('action', '=', action)
      .where('staffId', '=', actor.id)
      .executeTakeFirst();
    if (!recentEntry) await recordAuditEntry(transaction, actor, { action, campusId, subject });
  });
}
