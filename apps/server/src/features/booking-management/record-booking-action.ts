import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { recordAuditEntry, type NewAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';

export interface BookingActionRequest extends OperatorRequest {
  bookingId: string;
}

export function recordBookingAction(
  transaction: TransactionContext,
  { actor, reason }: OperatorRequest,
  { id, campusId }: BookingRow,
  entry: Pick<NewAuditEntry, 'action' | 'details' | 'requestId'>,
): Promise<void> {
  return recordAuditEntry(transaction, actor, { ...entry, campusId, subject: { type: 'booking', id }, reason });
}
