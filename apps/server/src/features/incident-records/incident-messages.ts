import type { Database } from '../../database/schema.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';
import type { IncidentMessage } from '../../database/tables/messages.ts';

function listBookingMessages(database: Database, bookingId: string): Promise<IncidentMessage[]> {
  return database
    .selectFrom('bookingMessages')
    .innerJoin('users', 'users.id', 'senderId')
    .select(['bookingMessages.sequenceNumber', 'kind', 'senderId', 'senderRole', 'text', 'writtenAt'])
    .select('name as senderName')
    .where('bookingId', '=', bookingId)
    .orderBy('bookingMessages.sequenceNumber')
    .execute();
}

/** Copies the booking's pickup note and its messages with each of its drivers. A repeat adds what is new. */
export async function addIncidentMessages(database: Database, incidentId: string, bookingId: string): Promise<void> {
  const messages = await listBookingMessages(database, bookingId);
  if (messages.length === 0) return;
  await database
    .insertInto('incidentMessages')
    .values(messages.map((message) => ({ ...message, incidentId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Oldest first. The copy is made once a minute, so the newest messages of an open booking are read from it. */
export async function listIncidentMessages(
  database: Database,
  { id, bookingId, isRecordingRide }: IncidentRow,
): Promise<IncidentMessage[]> {
  const copies = await database
    .selectFrom('incidentMessages')
    .select(['sequenceNumber', 'kind', 'senderId', 'senderRole', 'senderName', 'text', 'writtenAt'])
    .where('incidentId', '=', id)
    .orderBy('sequenceNumber')
    .execute();
  if (!isRecordingRide || bookingId === null) return copies;

  const copiedNumbers = new Set(copies.map(({ sequenceNumber }) => sequenceNumber));
  const messages = await listBookingMessages(database, bookingId);
  return [...copies, ...messages.filter(({ sequenceNumber }) => !copiedNumbers.has(sequenceNumber))];
}
