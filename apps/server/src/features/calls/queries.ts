import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Call } from '@campus-ride/domain/calls/schemas';
import type { NotificationTarget } from '@campus-ride/domain/notifications/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { Database } from '../../database/schema.ts';
import type { CallRow } from '../../database/tables/calls.ts';
import { getUser } from '../auth/queries.ts';

export function findCall(database: Database, userId: string, callId: string): Promise<CallRow | undefined> {
  return database
    .selectFrom('calls')
    .selectAll()
    .where('id', '=', callId)
    .where((builder) => builder.or({ callerId: userId, calleeId: userId }))
    .executeTakeFirst();
}

/** Throws NOT_FOUND unless `userId` is a participant. */
export async function getCall(database: Database, userId: string, callId: string): Promise<CallRow> {
  const call = await findCall(database, userId, callId);
  if (!call) throw new ApiError('NOT_FOUND', `call ${callId} does not exist`);
  return call;
}

export function listOpenCalls(database: Database, userId: string, now: Date): Promise<CallRow[]> {
  return database
    .selectFrom('calls')
    .selectAll()
    .where((builder) => builder.or({ callerId: userId, calleeId: userId }))
    .where('status', '!=', 'ended')
    .where('expiresAt', '>', now)
    .execute();
}

export function isRingingFor(call: CallRow, userId: string): boolean {
  return call.status === 'ringing' && call.calleeId === userId;
}

export function getPeerId(call: CallRow, userId: string): string {
  return call.callerId === userId ? call.calleeId : call.callerId;
}

export function buildCalleeTarget({ callerRole, bookingId }: CallRow): NotificationTarget {
  return callerRole === 'driver' ? { type: 'booking', id: bookingId } : { type: 'drive' };
}

export async function getCallView(database: Database, call: CallRow, userId: string): Promise<Call> {
  const peer = await getUser(database, getPeerId(call, userId));
  const driverId = call.callerRole === 'driver' ? call.callerId : call.calleeId;
  return {
    id: call.id,
    bookingId: call.bookingId,
    peerName: getFirstName(peer.name ?? 'Rider'),
    peerRole: peer.id === driverId ? 'driver' : 'rider',
  };
}

export async function findIncomingCall(database: Database, userId: string, now: Date): Promise<Call | null> {
  const openCalls = await listOpenCalls(database, userId, now);
  const incomingCall = openCalls.find((call) => isRingingFor(call, userId));
  return incomingCall ? getCallView(database, incomingCall, userId) : null;
}
