import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, calculateSecondsUntil, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { listOnCallContacts } from '../campuses/on-call-contacts.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';

/** An expired code counts for this long. */
export const UNVERIFIED_CODE_WINDOW_MS = HOUR_MS;

// A whole campus may share one IP address.
const MAX_UNVERIFIED_CODES_PER_IP_ADDRESS = 100;

const ALERT_RATE_LIMIT: RateLimit = { name: 'unverified-code-alerts', maxCount: 1, windowMs: HOUR_MS };

/** Returns 0 while fewer than `maxCount` codes in the window expired unverified. */
async function calculateRetryAfterSeconds(
  { database, clock }: AppContext,
  maxCount: number,
  ipHmac?: string,
): Promise<number> {
  const now = clock.now();
  const oldestCountedCode = await database
    .selectFrom('verificationCodes')
    .select('expiresAt')
    .where((builder) => (ipHmac ? builder('signUpIpHmac', '=', ipHmac) : builder('signUpIpHmac', 'is not', null)))
    .where('expiresAt', '<=', now)
    .where('expiresAt', '>', addMilliseconds(now, -UNVERIFIED_CODE_WINDOW_MS))
    .orderBy('expiresAt', 'desc')
    .offset(maxCount - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCountedCode) return 0;
  return calculateSecondsUntil(addMilliseconds(oldestCountedCode.expiresAt, UNVERIFIED_CODE_WINDOW_MS), now);
}

/** Sends an SMS to the first on-call contact of each live campus, at most once an hour. */
function alertOperators(context: AppContext, maxCount: number): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { isAllowed } = await consumeRateLimit(database, ALERT_RATE_LIMIT, 'server', now);
    if (!isAllowed) return;

    context.logger.warn({ maxCount }, 'sign-ups are paused: MAX_UNVERIFIED_CODES_PER_HOUR is reached');
    const phones = new Set<string>();
    for (const campus of await database.selectFrom('campuses').select('id').where('isLive', '=', true).execute()) {
      const [firstContact] = await listOnCallContacts(database, campus.id);
      if (firstContact) phones.add(firstContact.phone);
    }

    const text = `Campus Ride: new sign-ups are paused. ${maxCount} SMS codes expired unused in the last hour, which suggests abuse or an SMS fault. Existing accounts still work.`;
    for (const to of phones) await enqueueSms(transaction, { to, text, purpose: 'operatorAlert' });
  });
}

/** Throws RATE_LIMITED if too many SMS codes for new accounts expired unverified, server-wide or from `ipHmac`. */
export async function enforceUnverifiedCodeLimits(context: AppContext, ipHmac: string): Promise<void> {
  const { maxUnverifiedCodesPerHour } = context.config;
  const serverDelaySeconds = await calculateRetryAfterSeconds(context, maxUnverifiedCodesPerHour);
  if (serverDelaySeconds > 0) await alertOperators(context, maxUnverifiedCodesPerHour);

  const addressDelaySeconds = await calculateRetryAfterSeconds(context, MAX_UNVERIFIED_CODES_PER_IP_ADDRESS, ipHmac);
  const retryAfterSeconds = Math.max(serverDelaySeconds, addressDelaySeconds);
  if (retryAfterSeconds > 0) {
    throw new ApiError('RATE_LIMITED', 'too many sign-up codes expired unverified in the last hour', {
      retryAfterSeconds,
    });
  }
}
