import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { VerificationChallengeRow } from '../../database/tables/auth.ts';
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

/** Throws unless `code` is an unexpired code of `target`. Success invalidates all of the target's codes. */
export async function consumeCode(context: AppContext, target: VerificationTarget, code: string): Promise<void> {
  const { secret } = context.config;
  const submittedHmac = calculateHmac(secret, [target.recipient, code]);

  // The error is thrown after commit, since a rollback would undo the attempt count.
  const error = await runInTransaction(context, async (transaction) => {
    const challenge = await lockChallenge(transaction, secret, target);
    const unexpiredCodes = await transaction.database
      .selectFrom('verificationCodes')
      .select('codeHmac')
      .where('challengeKey', '=', challenge.key)
      .where('expiresAt', '>', transaction.now)
      .execute();

    if (unexpiredCodes.length === 0) return new ApiError('CODE_EXPIRED', 'no unexpired code exists');
    if (!unexpiredCodes.some(({ codeHmac }) => codeHmac === submittedHmac)) {
      return recordFailedAttempt(transaction, challenge);
    }

    await transaction.database.deleteFrom('verificationChallenges').where('key', '=', challenge.key).execute();
    return null;
  });
  if (error) throw error;
}
