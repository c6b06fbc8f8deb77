import type { Generated, Selectable } from 'kysely';

interface TrackingLinksTable {
  token: string;
  kind: 'share' | 'guest';
  bookingId: string;
  /** The user who shared the ride, or who booked it for the guest. */
  userId: string;
  /** Identifies the last SMS to the guest, so that a repeated job sends nothing. */
  lastSmsKey: string | null;
  lastSmsId: string | null;
  /** The cash that the last SMS told the guest to pay. */
  lastSmsCashPesewas: Generated<number>;
}
export type TrackingLinkRow = Selectable<TrackingLinksTable>;

export interface TrackingTables {
  trackingLinks: TrackingLinksTable;
}
