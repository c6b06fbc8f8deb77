import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { sessionClaimsSchema } from '@campus-ride/domain/credentials/session-token';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { createBatchedQuery } from '../../database/batch-query.ts';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { defineTopic } from '../../realtime/topic.ts';
import { deleteSignInCode } from './consume-code.ts';
import { signToken, verifyToken } from './tokens.ts';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  name: string | null;
  campusId: string | null;
  /** Read with the session, so that a cached campus is validated without another query. */
  campusVersion: number | null;
  /** True for a registered driver who is not suspended. */
  isActiveDriver: boolean;
}

/** The event id is a session id. */
export const sessionRevokedTopic = defineTopic('sessionRevoked', z.null());

const MAX_SESSIONS_PER_USER = 10;

/** Returns the session token. A repeat with the same `sessionId` returns the same token. */
export async function createSession(
  { database, config, clock }: AppContext,
  userId: string,
  sessionId: string = randomUUID(),
): Promise<string> {
  await database
    .insertInto('sessions')
    .values({ id: sessionId, userId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return signToken(config.secret, { sub: userId, sid: sessionId });
}

async function loadSessionUsers(
  database: Database,
  sessionIds: readonly string[],
): Promise<Map<string, AuthenticatedUser>> {
  const users = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('campuses', 'campuses.id', 'users.campusId')
    .leftJoin('drivers', (join) => join.onRef('drivers.userId', '=', 'users.id').on('drivers.suspendedAt', 'is', null))
    .select(sql<boolean>`drivers.user_id is not null`.as('isActiveDriver'))
    .select([
      'users.id',
      'sessions.id as sessionId',
      'users.name',
      'users.campusId',
      'campuses.version as campusVersion',
    ])
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    .where('users.suspendedAt', 'is', null)
    .where('users.deletedAt', 'is', null)
    .execute();

  return new Map(users.map((user) => [user.sessionId, user]));
}

/** Requests of one event-loop iteration share a query. Nothing is cached, so a revocation applies to the next request. */
const findSessionUser = createBatchedQuery(loadSessionUsers, setImmediate);

export async function authenticateSession(
  { database, config }: AppContext,
  sessionToken: string,
): Promise<AuthenticatedUser> {
  const claims = verifyToken(config.secret, sessionToken, sessionClaimsSchema);
  if (!claims) throw new ApiError('UNAUTHENTICATED', 'session token is missing or invalid');

  const user = await findSessionUser(database, claims.sid);
  if (!user) throw new ApiError('UNAUTHENTICATED', 'session is revoked');
  return user;
}

export async function revokeSession(transaction: TransactionContext, sessionId: string): Promise<void> {
  await transaction.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await deleteSignInCode(transaction.database, sessionId);
  transaction.publishAfterCommit(sessionRevokedTopic, sessionId, null);
}

/** Newest first. */
function listSessions({ database }: TransactionContext, userId: string): Promise<{ id: string }[]> {
  return database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function revokeAllSessions(transaction: TransactionContext, userId: string): Promise<void> {
  for (const session of await listSessions(transaction, userId)) await revokeSession(transaction, session.id);
}

/** Leaves room for `newSessionId`. Sessions do not expire, so those of abandoned devices would accumulate. */
export async function revokeExcessSessions(
  transaction: TransactionContext,
  userId: string,
  newSessionId: string,
): Promise<void> {
  const sessions = (await listSessions(transaction, userId)).filter(({ id }) => id !== newSessionId);
  for (const session of sessions.slice(MAX_SESSIONS_PER_USER - 1)) await revokeSession(transaction, session.id);
}
