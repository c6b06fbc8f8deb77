import type { CallEndReason } from '@campus-ride/domain/calls/schemas';

export interface CallRow {
  id: string;
  bookingId: string;
  callerId: string;
  calleeId: string;
  callerRole: 'rider' | 'driver';
  status: 'ringing' | 'active' | 'ended';
  endReason: CallEndReason | null;
  createdAt: Date;
  /** After this time the call no longer makes its participants busy. Keep-alive messages extend it. */
  expiresAt: Date;
}

export interface CallTables {
  calls: CallRow;
}
