import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CodeSubmission } from '@campus-ride/domain/credentials/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { VerificationChallengeRow, VerificationCodeRow } from '../../database/tables/auth.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { calculateHmac, createLockedError, lockChallenge, type VerificationTarget } from './verification-challenge.ts';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 10 * MINUTE_MS;

async function recordFailedAttempt(
  { database, now }: TransactionContext,
  challenge: VerificationChallengeRow,
): Promise<ApiError> {
  const challengeUpdate = database.updateTable('verificationChallenges').where('key', '=', challenge.key);
  const failedAttemptCount = challenge.failedAttemptCount + 1;

  if (failedAttemptCount < MAX_ATTEMPT_COUNT) {
    await challengeUpdate.set({ failedAttemptCount }).execute();
    return new ApiError('CODE_INCORRECT', 'code matches no unexpired code', {
      remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
    });
  }

  const lockedUntil = addMilliseconds(now, LOCKOUT_DURATION_MS);
  await challengeUpdate.set({ failedAttemptCount: 0, lockedUntil }).execute();
  return createLockedError(lockedUntil, now);
}

async function markCodeConsumed(
  { database, now }: TransactionContext,
  { id, challengeKey, recipientHmac }: VerificationCodeRow,
  requestId: string,
): Promise<void> {
  await database
    .updateTable('verificationChallenges')
    .set({ failedAttemptCount: 0 })
    .where('key', '=', challengeKey)
    .execute();

  const codesUpdate = database.updateTable('verificationCodes').where('challengeKey', '=', challengeKey);
  await codesUpdate.set({ consumedByRequestId: requestId }).where('id', '=', id).execute();
  await codesUpdate.set({ expiresAt: now }).where('id', '!=', id).where('expiresAt', '>', now).execute();
  await codesUpdate
    .set({ signUpIpHmac: null })
    .where('id', '!=', id)
    .where('recipientHmac', '=', recipientHmac)
    .execute();
}

/**
 * Returns the id of the code, or throws unless `code` is an unexpired code of `target`. Success invalidates all of the
 * target's codes, except for a replay with the same `requestId`.
 */
export async function consumeCode(
  context: AppContext,
  target: VerificationTarget,
  { code, requestId = randomUUID() }: CodeSubmission,
): Promise<string> {
  const { secret } = context.config;
  const submittedHmac = calculateHmac(secret, [target.recipient, code]);

  // The error is thrown after commit, since a rollback would undo the attempt count.
  const result = await runInTransaction(context, async (transaction) => {
    const challenge = await lockChallenge(transaction, secret, target);
    const unexpiredCodes = await transaction.database
      .selectFrom('verificationCodes')
      .selectAll()
      .where('challengeKey', '=', challenge.key)
      .where('expiresAt', '>', transaction.now)
      .execute();
    const usableCodes = unexpiredCodes.filter(({ consumedByRequestId }) =>
      [null, requestId].includes(consumedByRequestId),
    );
    if (usableCodes.length === 0) return new ApiError('CODE_EXPIRED', 'no unexpired code exists');

    const matchingCode = usableCodes.find(({ codeHmac }) => codeHmac === submittedHmac);
    if (!matchingCode) return recordFailedAttempt(transaction, challenge);

    await claimRequestId(transaction, requestId);
    if (matchingCode.consumedByRequestId === null) await markCodeConsumed(transaction, matchingCode, requestId);
    return matchingCode.id;
  });
  if (result instanceof ApiError) throw result;
  return result;
}

/** A session has the id of its sign-in code. A replay of that code would otherwise restore a revoked session. */
export async function deleteSignInCode(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('verificationCodes').where('id', '=', sessionId).execute();
}
