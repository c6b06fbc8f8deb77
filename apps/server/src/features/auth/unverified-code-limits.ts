import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, calculateSecondsUntil, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { VerificationCodeRow } from '../../database/tables/auth.ts';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { listOnCallContacts } from '../campuses/on-call-contacts.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';

/** An expired code counts for this long. */
export const UNVERIFIED_CODE_WINDOW_MS = HOUR_MS;

// A whole campus may share one IP address.
const MAX_UNVERIFIED_CODES_PER_IP_ADDRESS = 100;

// Until its first codes are verified, a rush of real sign-ups cannot be told from abuse.
const BURST_FACTOR = 2;
const BURST_RETRY_AFTER_SECONDS = 30;

const ALERT_RATE_LIMIT: RateLimit = { name: 'unverified-code-alerts', maxCount: 1, windowMs: HOUR_MS };

type SignUpCode = Pick<VerificationCodeRow, 'signUpIpHmac' | 'consumedByRequestId' | 'expiresAt'>;

/** Returns the window's codes, newest first. The lock makes concurrent requests count each other's codes. */
async function lockSignUpCodes({ database, now }: TransactionContext): Promise<SignUpCode[]> {
  await acquireAdvisoryLock(database, 'signUp', 'codes');
  return database
    .selectFrom('verificationCodes')
    .select(['signUpIpHmac', 'consumedByRequestId', 'expiresAt'])
    .where('signUpIpHmac', 'is not', null)
    .where('expiresAt', '>', addMilliseconds(now, -UNVERIFIED_CODE_WINDOW_MS))
    .where((builder) => builder('consumedByRequestId', 'is', null).or('expiresAt', '>', now))
    .orderBy('expiresAt', 'desc')
    .execute();
}

/**
 * Returns 0 if `codes` leave room for another. At most `maxCount` may have expired unverified. With the unexpired ones,
 * `BURST_FACTOR` times as many may be unverified, and one more for each recent code that was verified.
 */
function calculateRetryAfterSeconds(codes: SignUpCode[], maxCount: number, now: Date): number {
  const unverifiedCodes = codes.filter((code) => code.consumedByRequestId === null);
  const oldestCountedCode = unverifiedCodes.filter((code) => code.expiresAt <= now)[maxCount - 1];
  if (oldestCountedCode) {
    return calculateSecondsUntil(addMilliseconds(oldestCountedCode.expiresAt, UNVERIFIED_CODE_WINDOW_MS), now);
  }

  const verifiedCount = codes.length - unverifiedCodes.length;
  return unverifiedCodes.length < BURST_FACTOR * maxCount + verifiedCount ? 0 : BURST_RETRY_AFTER_SECONDS;
}

/** Sends an SMS to the first on-call contact of each live campus, at most once an hour. */
async function alertOperators({ config, logger }: AppContext, transaction: TransactionContext): Promise<void> {
  const { database, now } = transaction;
  const maxCount = config.maxUnverifiedCodesPerHour;
  const { isAllowed } = await consumeRateLimit(database, ALERT_RATE_LIMIT, 'server', now);
  if (!isAllowed) return;

  logger.warn({ maxCount }, 'sign-ups are paused: MAX_UNVERIFIED_CODES_PER_HOUR is reached');
  const phones = new Set<string>();
  for (const campus of await database.selectFrom('campuses').select('id').where('isLive', '=', true).execute()) {
    const [firstContact] = await listOnCallContacts(database, campus.id);
    if (firstContact) phones.add(firstContact.phone);
  }

  const text = `Campus Ride: new sign-ups are paused. ${maxCount} or more SMS codes went unused in the last hour, which suggests abuse or an SMS fault. Existing accounts still work.`;
  for (const to of phones) await enqueueSms(transaction, { to, text, purpose: 'operatorAlert' });
}

/**
 * Returns RATE_LIMITED if too many SMS codes for new accounts are unverified, server-wide or from `ipHmac`. The caller
 * stores its code in `transaction`, or commits it and then throws the error, since a rollback would undo the alert.
 */
export async function checkUnverifiedCodeLimits(
  context: AppContext,
  transaction: TransactionContext,
  ipHmac: string,
): Promise<ApiError | null> {
  const { now } = transaction;
  const codes = await lockSignUpCodes(transaction);
  const serverDelaySeconds = calculateRetryAfterSeconds(codes, context.config.maxUnverifiedCodesPerHour, now);
  if (serverDelaySeconds > 0) await alertOperators(context, transaction);

  const addressCodes = codes.filter((code) => code.signUpIpHmac === ipHmac);
  const addressDelaySeconds = calculateRetryAfterSeconds(addressCodes, MAX_UNVERIFIED_CODES_PER_IP_ADDRESS, now);
  const retryAfterSeconds = Math.max(serverDelaySeconds, addressDelaySeconds);
  if (retryAfterSeconds === 0) return null;
  return new ApiError('RATE_LIMITED', 'too many sign-up codes of the last hour are unverified', { retryAfterSeconds });
}
