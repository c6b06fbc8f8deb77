export interface TrackingLinkRow {
  token: string;
  kind: 'share' | 'guest';
  bookingId: string;
  /** The user who shared the ride, or who booked it for the guest. */
  userId: string;
  /** Identifies the last SMS to the guest, so that a repeated job sends nothing. */
  lastSmsKey: string | null;
}

export interface TrackingTables {
  trackingLinks: TrackingLinkRow;
}
