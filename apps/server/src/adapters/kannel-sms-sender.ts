import { createHmac, timingSafeEqual } from 'node:crypto';
import { idSchema } from '@campus-ride/domain/api/endpoint';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import {
  DELIVERY_REPORT_PATH,
  type DeliveryReport,
  type SmsMessage,
  type SmsSender,
} from '../features/sms/sms-sender.ts';

interface KannelOptions {
  /** The address of smsbox's `/cgi-bin/sendsms`. */
  sendSmsUrl: string;
  username: string;
  password: string;
  /** The number or name that recipients see. */
  senderId: string;
  /** The origin at which Kannel reaches this server. */
  reportOrigin: string;
  /** Signs the delivery report URLs. */
  reportSecret: string;
}

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const ACCEPTED_STATUS_CODE = 202;
const ALL_REPORTS_MASK = '31';

// After an outage an SOS is still worth sending; a pickup notice is not.
const URGENT_DEFAULTS = { priority: '3', validityMinutes: 1440 };
const STANDARD_DEFAULTS = { priority: '0', validityMinutes: 30 };

const STATUS_BY_REPORT_TYPE = { 1: 'delivered', 2: 'failed', 4: 'sent', 8: 'sent', 16: 'failed' } as const;

const reportQuerySchema = z.object({
  id: idSchema,
  signature: z.hash('sha256'),
  type: z.enum(['1', '2', '4', '8', '16']),
});

function signMessageId(options: KannelOptions, messageId: string): Buffer {
  return createHmac('sha256', options.reportSecret).update(`sms-delivery-report:${messageId}`).digest();
}

function buildSendUrl(options: KannelOptions, message: SmsMessage): URL {
  const reportUrl = new URL(DELIVERY_REPORT_PATH, options.reportOrigin);
  const signature = signMessageId(options, message.id).toString('hex');
  const defaults = message.isUrgent ? URGENT_DEFAULTS : STANDARD_DEFAULTS;
  const sendUrl = new URL(options.sendSmsUrl);
  sendUrl.search = new URLSearchParams({
    username: options.username,
    password: options.password,
    from: options.senderId,
    to: message.to,
    text: message.text,
    charset: 'UTF-8',
    'dlr-mask': ALL_REPORTS_MASK,
    // Kannel replaces %d with the report type.
    'dlr-url': `${reportUrl.href}?id=${message.id}&signature=${signature}&type=%d`,
    priority: defaults.priority,
    validity: String(message.validityMinutes ?? defaults.validityMinutes),
  }).toString();
  return sendUrl;
}

async function sendMessage(options: KannelOptions, message: SmsMessage): Promise<null> {
  const response = await fetch(buildSendUrl(options, message), { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  // The body can repeat the recipient's number, so it stays out of the error and the logs.
  await response.body?.cancel();
  if (response.status !== ACCEPTED_STATUS_CODE) {
    throw new Error(`Kannel refused message ${message.id} with status ${response.status}`);
  }
  return null;
}

function parseReport(options: KannelOptions, query: unknown): DeliveryReport | null {
  const { data: report } = reportQuerySchema.safeParse(query);
  if (!report || !timingSafeEqual(Buffer.from(report.signature, 'hex'), signMessageId(options, report.id))) {
    return null;
  }
  return { messageId: report.id, status: STATUS_BY_REPORT_TYPE[report.type] };
}

export function createKannelSmsSender(options: KannelOptions): SmsSender {
  return {
    send: (message) => sendMessage(options, message),
    parseDeliveryReport: ({ query }) => parseReport(options, query),
  };
}
