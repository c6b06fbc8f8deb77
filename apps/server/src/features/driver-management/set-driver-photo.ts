import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { deleteDriverPhoto, saveDriverPhoto } from '../drivers/driver-photos.ts';
import { lockDriverInScope } from './lock-driver.ts';

/** `content` is the result of `encodeDriverPhoto`, or null to remove the photo. */
export async function setDriverPhoto(
  transaction: TransactionContext,
  { id, content }: { id: string; content: Buffer | null },
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { database } = transaction;
  const { campusId } = await lockDriverInScope(database, id, actor);
  const isChanged = await (content ? saveDriverPhoto(database, id, content) : deleteDriverPhoto(database, id));
  if (!isChanged) return;

  const details = { photo: content ? 'uploaded' : 'removed' };
  await recordAuditEntry(transaction, actor, {
    action: 'driver.edit',
    campusId,
    subject: { type: 'driver', id },
    reason,
    details,
  });
}
