import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import type { AppContext } from '../../context.ts';
import { consumeSmsCaps, refundSmsCaps } from './sms-caps.ts';

interface VerificationSms {
  /** Identifies the account for the caps. An account has no id until its first sign-in completes. */
  accountKey: string;
  to: string;
  text: string;
  /** The lifetime of the code in `text`. */
  validityMinutes: number;
}

/** Sends at once, without the queue, so that the code in `text` is never stored. */
export async function sendVerificationSms(
  context: AppContext,
  { accountKey, to, text, validityMinutes }: VerificationSms,
): Promise<void> {
  const usage = { purpose: 'verification', account: accountKey, recipient: to } as const;
  const { isAllowed, retryAfterSeconds } = await consumeSmsCaps(context.database, usage, context.clock.now());
  if (!isAllowed) {
    throw new ApiError('RATE_LIMITED', 'verification SMS cap of the account or recipient exceeded', {
      retryAfterSeconds,
    });
  }

  try {
    await context.smsSender.send({ id: randomUUID(), to, text: convertToGsm7(text), validityMinutes });
  } catch (error) {
    context.logger.error({ err: error }, 'verification SMS failed');
    await refundSmsCaps(context.database, usage);
    throw new ApiError('CODE_DELIVERY_FAILED', 'the SMS gateway did not accept the verification message');
  }
}
