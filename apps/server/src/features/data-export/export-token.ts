import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { signToken, verifyToken } from '../auth/tokens.ts';

const TOKEN_LIFETIME_MS = 5 * MINUTE_MS;
const AUDIENCE = 'data-export';

const claimsSchema = z.object({ aud: z.literal(AUDIENCE), sessionId: z.string(), expiresAt: z.coerce.date() });

export function createExportToken({ config, clock }: AppContext, sessionId: string): string {
  const expiresAt = addMilliseconds(clock.now(), TOKEN_LIFETIME_MS).toISOString();
  return signToken(config.secret, { aud: AUDIENCE, sessionId, expiresAt });
}

/** The token stays in the browser's history, so it ends after minutes, or with the session that requested it. */
export async function getExportUserId({ config, clock, database }: AppContext, token: string): Promise<string> {
  const claims = verifyToken(config.secret, token, claimsSchema);
  if (!claims || claims.expiresAt <= clock.now()) {
    throw new ApiError('UNAUTHENTICATED', 'export token is invalid or expired');
  }

  const { userId } = await database
    .selectFrom('sessions')
    .select('userId')
    .where('id', '=', claims.sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('UNAUTHENTICATED', 'the session of the export token is revoked'));
  return userId;
}
