import { ApiError } from '@campus-ride/domain/api/api-error';
import { VERIFICATION_CODE_LENGTH, type CodeSent } from '@campus-ride/domain/credentials/schemas';
import { addMilliseconds, calculateSecondsUntil, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { generateNumericCode } from './generate-numeric-code.ts';
import { checkUnverifiedCodeLimits } from './unverified-code-limits.ts';
import { calculateHmac, lockChallenge, type VerificationTarget } from './verification-challenge.ts';

export const CODE_LIFETIME_MINUTES = 10;
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function formatCodeMessage(code: string): string {
  return `${code} is your Campus Ride code. It expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`;
}

async function assertResendAllowed(
  { database, now }: TransactionContext,
  challengeKey: string,
  recipientHmac: string,
): Promise<void> {
  const recentCode = await database
    .selectFrom('verificationCodes')
    .select('createdAt')
    .where('challengeKey', '=', challengeKey)
    .where('recipientHmac', '=', recipientHmac)
    .where('consumedByRequestId', 'is', null)
    .where('expiresAt', '>', now)
    .where('createdAt', '>', addMilliseconds(now, -RESEND_DELAY_MS))
    .executeTakeFirst();
  if (!recentCode) return;

  throw new ApiError('CODE_RESEND_TOO_SOON', `a code was sent less than ${RESEND_DELAY_MS} ms ago`, {
    retryAfterSeconds: calculateSecondsUntil(addMilliseconds(recentCode.createdAt, RESEND_DELAY_MS), now),
  });
}

/** Returns the id of the stored code, or an error to throw after the commit. */
async function storeCode(
  context: AppContext,
  transaction: TransactionContext,
  target: VerificationTarget,
  code: string,
): Promise<string | ApiError> {
  const { secret } = context.config;
  const { signUpIpHmac } = target;
  const challenge = await lockChallenge(transaction, secret, target);
  const recipientHmac = calculateHmac(secret, [target.recipient]);
  await assertResendAllowed(transaction, challenge.key, recipientHmac);
  const limitError = signUpIpHmac ? await checkUnverifiedCodeLimits(context, transaction, signUpIpHmac) : null;
  if (limitError) return limitError;

  const storedCode = await transaction.database
    .insertInto('verificationCodes')
    .values({
      challengeKey: challenge.key,
      recipientHmac,
      codeHmac: calculateHmac(secret, [target.recipient, code]),
      signUpIpHmac,
      createdAt: transaction.now,
      expiresAt: addMilliseconds(transaction.now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return storedCode.id;
}

/** Delivers the code in the request rather than in a job, whose payload would store it as plain text. */
export async function sendCode(
  context: AppContext,
  target: VerificationTarget,
  deliverCode: (code: string) => Promise<void>,
): Promise<CodeSent> {
  const code = generateNumericCode(VERIFICATION_CODE_LENGTH);
  const codeId = await runInTransaction(context, (transaction) => storeCode(context, transaction, target, code));
  if (codeId instanceof ApiError) throw codeId;

  try {
    await deliverCode(code);
  } catch (error) {
    // An undelivered code must not start the resend delay.
    await context.database.deleteFrom('verificationCodes').where('id', '=', codeId).execute();
    throw error;
  }
  return { resendAfterSeconds: RESEND_DELAY_MS / SECOND_MS };
}
