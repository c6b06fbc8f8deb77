import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface BookingMessagesTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<string>;
  /** A booking has at most one `pickupNote`. It has no ride, because it is for whichever driver accepts. */
  kind: 'message' | 'pickupNote';
  bookingId: string;
  rideId: string | null;
  senderId: string;
  senderRole: 'rider' | 'driver';
  text: string;
  writtenAt: Date;
}
export type BookingMessageRow = Selectable<BookingMessagesTable>;

/** A copy of a message, which outlives its expiry and the deletion of the account. */
export interface IncidentMessage extends Pick<
  BookingMessageRow,
  'sequenceNumber' | 'kind' | 'senderId' | 'senderRole' | 'text' | 'writtenAt'
> {
  senderName: string | null;
}

export interface MessageTables {
  bookingMessages: BookingMessagesTable;
  incidentMessages: IncidentMessage & { incidentId: string };
}
