import { isGhanaianPhone } from '@campus-ride/domain/phone/phone-number';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { enqueueSms, type SmsRequest } from '../sms/enqueue-sms.ts';

// These count one account's SMS messages to trusted contacts, and no other SMS. Staff are told in any case.
const DAILY_LIMIT: RateLimit = { name: 'sos-sms', maxCount: 200, windowMs: DAY_MS };
const FOREIGN_LIMIT: RateLimit = { name: 'sos-sms-foreign', maxCount: 30, windowMs: DAY_MS };
// The other half stays available for a new SOS and for "I'm safe".
const FOREIGN_RESEND_LIMIT: RateLimit = { name: 'sos-sms-foreign-resend', maxCount: 15, windowMs: DAY_MS };

interface ContactSms extends Pick<SmsRequest, 'to' | 'text' | 'precedingSmsId'> {
  accountId: string;
  /** Whether the contact was already sent an SOS that is still open. */
  isResend?: boolean;
}

/** The narrowest limit is first, so that an SMS which it refuses does not count against the others. */
function listLimits(phone: string, isResend: boolean): RateLimit[] {
  if (isGhanaianPhone(phone)) return [DAILY_LIMIT];
  return isResend ? [FOREIGN_RESEND_LIMIT, FOREIGN_LIMIT] : [FOREIGN_LIMIT];
}

/** Returns the id of the queued message, or null if a limit dropped it. */
export async function enqueueContactSms(
  transaction: TransactionContext,
  { isResend = false, ...sms }: ContactSms,
): Promise<string | null> {
  for (const limit of listLimits(sms.to, isResend)) {
    const { isAllowed } = await consumeRateLimit(transaction.database, limit, sms.accountId, transaction.now);
    if (!isAllowed) return null;
  }
  return enqueueSms(transaction, { ...sms, purpose: 'sos' });
}
