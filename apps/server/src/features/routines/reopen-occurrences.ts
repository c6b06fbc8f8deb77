import { findOccurrenceOnDate } from '@campus-ride/domain/routines/list-occurrences';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { bookDueOccurrences } from './book-due-occurrences.ts';
import { bookOccurrence } from './book-occurrence.ts';
import { deleteOccurrence, listRecordedOccurrences, type RecordedOccurrence } from './occurrences.ts';

/** A date that the rider skipped or cancelled is not retried. */
export function isRetriedAfterChange({ outcome, cancellationReason }: RecordedOccurrence): boolean {
  return outcome === 'failed' || cancellationReason === 'routineChanged';
}

/**
 * Erases the outcomes that match `isReopened`, and books what is due. A cancelled ride whose time is unchanged is
 * restored with its discount, however soon its pickup is.
 */
export async function reopenOccurrences(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  isReopened: (occurrence: RecordedOccurrence) => boolean,
): Promise<void> {
  const { database, now } = transaction;
  if (lockedRoutine.status !== 'active') return;

  const occurrences = await listRecordedOccurrences(database, lockedRoutine.id, now);
  for (const { date, scheduledFor } of occurrences.filter(isReopened)) {
    const requestedAt = await deleteOccurrence(database, lockedRoutine.id, new Date(date));
    const rideAt = findOccurrenceOnDate(lockedRoutine, date);
    if (requestedAt && rideAt && rideAt > now && rideAt.getTime() === scheduledFor?.getTime()) {
      await bookOccurrence(transaction, lockedRoutine, { rideAt, requestedAt });
    }
  }
  await bookDueOccurrences(transaction, lockedRoutine);
}
