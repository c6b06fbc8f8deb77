import type { CodeSent } from '@campus-ride/domain/credentials/schemas';
import type { AppContext } from '../../context.ts';
import { sendVerificationSms } from '../sms/send-verification-sms.ts';
import { formatCodeMessage, sendCode } from './send-code.ts';

export function sendPhoneCode(context: AppContext, accountEmail: string, phone: string): Promise<CodeSent> {
  return sendCode(context, { channel: 'sms', accountEmail, recipient: phone }, (code) =>
    sendVerificationSms(context, { accountKey: accountEmail, to: phone, text: formatCodeMessage(code) }),
  );
}
