import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { StaffRole } from '@campus-ride/domain/console/staff';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { deleteSignInCode } from '../auth/consume-code.ts';
import { signToken, verifyToken } from '../auth/tokens.ts';
import { staffCampusIdsExpression } from './queries.ts';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

// These claims share no name with those of the apps' tokens, so neither kind of token parses as the other.
const staffClaimsSchema = z.object({ aud: z.literal('console'), staffSessionId: z.uuid() });

/** Serves as both the `CampusScope` of an operation and its `AuditActor`. */
export interface AuthenticatedStaff {
  id: string;
  name: string;
  role: StaffRole;
  campusIds: string[];
  sessionId: string;
  sessionExpiresAt: Date;
}

/** Returns the session token. A repeat with the same `sessionId` returns the same token. */
export async function createStaffSession(
  { database, now }: TransactionContext,
  secret: string,
  staffId: string,
  sessionId: string = randomUUID(),
): Promise<string> {
  await database.deleteFrom('staffSessions').where('staffId', '=', staffId).where('expiresAt', '<=', now).execute();
  await database
    .insertInto('staffSessions')
    .values({ id: sessionId, staffId, expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return signToken(secret, { aud: 'console', staffSessionId: sessionId });
}

/** Nothing is cached, so a removal or a change of role or campuses applies to the next request. */
export async function authenticateStaffSession(
  { database, config, clock }: AppContext,
  sessionToken: string,
): Promise<AuthenticatedStaff> {
  const claims = verifyToken(config.secret, sessionToken, staffClaimsSchema);
  if (!claims) throw new ApiError('UNAUTHENTICATED', 'staff session token is missing or invalid');

  const staff = await database
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffSessions.staffId')
    .select(['staff.id', 'name', 'role', staffCampusIdsExpression.as('campusIds')])
    .select(['staffSessions.id as sessionId', 'expiresAt as sessionExpiresAt'])
    .where('staffSessions.id', '=', claims.staffSessionId)
    .where('expiresAt', '>', clock.now())
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!staff) throw new ApiError('UNAUTHENTICATED', 'staff session is expired or revoked');
  return staff;
}

export async function revokeStaffSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('staffSessions').where('id', '=', sessionId).execute();
  await deleteSignInCode(database, sessionId);
}

export async function revokeAllStaffSessions(database: Database, staffId: string): Promise<void> {
  const sessions = await database.selectFrom('staffSessions').select('id').where('staffId', '=', staffId).execute();
  for (const session of sessions) await revokeStaffSession(database, session.id);
}
