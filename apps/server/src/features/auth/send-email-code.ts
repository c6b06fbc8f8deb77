import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CodeSent } from '@campus-ride/domain/credentials/schemas';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { enforceRateLimit, refundRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { normalizeMailbox } from './normalize-mailbox.ts';
import { formatCodeMessage, sendCode } from './send-code.ts';

const RECIPIENT_RATE_LIMIT: RateLimit = { name: 'email-codes-per-recipient', maxCount: 10, windowMs: HOUR_MS };

// A whole campus may share one IP address.
const IP_ADDRESS_RATE_LIMIT: RateLimit = { name: 'email-codes-per-ip-address', maxCount: 3000, windowMs: HOUR_MS };

export function sendEmailCode(context: AppContext, email: string, ipAddress: string): Promise<CodeSent> {
  const { database, clock, emailSender, logger } = context;
  const mailbox = normalizeMailbox(email);

  return sendCode(context, { channel: 'email', accountEmail: email, recipient: email }, async (code) => {
    await enforceRateLimit(database, RECIPIENT_RATE_LIMIT, mailbox, clock.now());
    await enforceRateLimit(database, IP_ADDRESS_RATE_LIMIT, ipAddress, clock.now());

    try {
      await emailSender.send({ to: email, subject: `${code} is your Campus Ride code`, text: formatCodeMessage(code) });
    } catch (error) {
      logger.warn({ err: error }, 'email code was not sent');
      await refundRateLimit(database, RECIPIENT_RATE_LIMIT, mailbox);
      throw new ApiError('CODE_DELIVERY_FAILED', 'the mail server did not accept the message');
    }
  });
}
