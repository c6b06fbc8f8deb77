import type { CodeSent } from '@campus-ride/domain/credentials/schemas';
import type { AppContext } from '../../context.ts';
import { sendVerificationSms } from '../sms/send-verification-sms.ts';
import { normalizeMailbox } from './normalize-mailbox.ts';
import { CODE_LIFETIME_MINUTES, formatCodeMessage, sendCode } from './send-code.ts';
import type { VerificationTarget } from './verification-challenge.ts';

export function sendPhoneCode(context: AppContext, target: Omit<VerificationTarget, 'channel'>): Promise<CodeSent> {
  const accountKey = normalizeMailbox(target.accountEmail);
  return sendCode(context, { ...target, channel: 'sms' }, (code) =>
    sendVerificationSms(context, {
      accountKey,
      to: target.recipient,
      text: formatCodeMessage(code),
      validityMinutes: CODE_LIFETIME_MINUTES,
    }),
  );
}
