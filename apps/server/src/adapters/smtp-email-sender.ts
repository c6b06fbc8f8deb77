import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { EmailSender } from '../features/auth/email-sender.ts';

const TIMEOUT_MS = 10 * SECOND_MS;

const smtpErrorSchema = z.object({ code: z.string().optional(), responseCode: z.number().optional() });

/** nodemailer's own message quotes the recipient's address, which must not be logged. */
function throwRedactedError(error: unknown): never {
  throw new Error(`SMTP delivery failed: ${JSON.stringify(smtpErrorSchema.parse(error))}`);
}

export function createSmtpEmailSender({ url, from }: { url: string; from: string }): EmailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }): Promise<void> {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text }).catch(throwRedactedError);
    },
  };
}
