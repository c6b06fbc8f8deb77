import { createHmac } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateSecondsUntil } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { VerificationChallengeRow } from '../../database/tables/auth.ts';

/**
 * Attempts are counted per channel and account, not per recipient. Entering another person's phone number therefore
 * cannot lock that person out.
 */
export interface VerificationTarget {
  channel: 'email' | 'sms';
  accountEmail: string;
  recipient: string;
  /** Set when an SMS code is sent for an email that has no account yet. */
  signUpIpHmac?: string;
}

export function calculateHmac(secret: string, parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function createLockedError(lockedUntil: Date, now: Date): ApiError {
  return new ApiError('CODE_LOCKED', `verification is locked until ${lockedUntil.toISOString()}`, {
    retryAfterSeconds: calculateSecondsUntil(lockedUntil, now),
  });
}

/** Creates the row if needed and locks it, so concurrent attempts are counted one by one. Throws during a lockout. */
export async function lockChallenge(
  transaction: TransactionContext,
  secret: string,
  target: VerificationTarget,
): Promise<VerificationChallengeRow> {
  const { database, now } = transaction;
  const challenge = await database
    .insertInto('verificationChallenges')
    .values({ key: calculateHmac(secret, [target.channel, target.accountEmail]), updatedAt: now })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ updatedAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();

  if (challenge.lockedUntil && challenge.lockedUntil > now) throw createLockedError(challenge.lockedUntil, now);
  return challenge;
}
