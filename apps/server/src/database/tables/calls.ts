import type { CallEndReason } from '@campus-ride/domain/calls/schemas';
import type { Generated, Selectable } from 'kysely';

interface CallsTable {
  id: string;
  bookingId: string;
  callerId: string;
  calleeId: string;
  callerRole: 'rider' | 'driver';
  status: 'ringing' | 'active' | 'ended';
  endReason: CallEndReason | null;
  /** The callee did not answer, and still has a reason to call back. */
  isMissed: Generated<boolean>;
  createdAt: Date;
  /** After this time the call no longer makes its participants busy. Keep-alive messages extend it. */
  expiresAt: Date;
}
export type CallRow = Selectable<CallsTable>;

export interface CallTables {
  calls: CallsTable;
}
