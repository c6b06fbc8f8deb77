import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { GatewayReport, ReportRequest, SmsMessage, SmsSender } from '../features/sms/sms-sender.ts';
import { isSameSecret } from '../http/is-same-secret.ts';

interface AfricasTalkingOptions {
  /** The origin of the live or the sandbox API. */
  baseUrl: string;
  username: string;
  apiKey: string;
  /** A sender id registered with Africa's Talking. Without it, the account's default applies. */
  senderId: string | undefined;
  /** The last path segment of the report URL. Reports carry no signature, so this authenticates them. */
  reportToken: string;
}

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** Processed, sent and queued. */
const ACCEPTED_STATUS_CODES = [100, 101, 102];

/** Every other status is intermediate. */
const FINAL_STATUSES = new Map<string, GatewayReport['status']>([
  ['Success', 'delivered'],
  ['Failed', 'failed'],
  ['Rejected', 'failed'],
]);

const sendResponseSchema = z.object({
  SMSMessageData: z.object({
    Message: z.string(),
    Recipients: z.array(z.object({ statusCode: z.number(), status: z.string(), messageId: z.string() })),
  }),
});

const reportRequestSchema = z.object({
  params: z.object({ token: z.string() }),
  body: z.object({ id: z.string().regex(/^[\w-]{1,100}$/), status: z.string() }),
});

async function sendMessage(options: AfricasTalkingOptions, message: SmsMessage): Promise<string> {
  const body = new URLSearchParams({ username: options.username, to: message.to, message: message.text });
  if (options.senderId) body.set('from', options.senderId);
  const response = await fetch(new URL('/version1/messaging', options.baseUrl), {
    method: 'POST',
    headers: { apiKey: options.apiKey, accept: 'application/json' },
    body,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`Africa's Talking refused message ${message.id} with HTTP status ${response.status}`);
  }

  // A refusal also has status 201. One that is not about the recipient, such as InvalidSenderId, lists no recipient.
  const result = sendResponseSchema.parse(await response.json()).SMSMessageData;
  const [recipient] = result.Recipients;
  if (!recipient || !ACCEPTED_STATUS_CODES.includes(recipient.statusCode)) {
    throw new Error(`Africa's Talking refused message ${message.id}: ${recipient?.status ?? result.Message}`);
  }
  return recipient.messageId;
}

function parseReport({ reportToken }: AfricasTalkingOptions, { params, body }: ReportRequest): GatewayReport | null {
  const { data: request } = reportRequestSchema.safeParse({ params, body });
  if (!request || !isSameSecret(request.params.token, reportToken)) return null;
  return { gatewayMessageId: request.body.id, status: FINAL_STATUSES.get(request.body.status) ?? 'sent' };
}

export function createAfricasTalkingSmsSender(options: AfricasTalkingOptions): SmsSender {
  return {
    send: (message) => sendMessage(options, message),
    parseDeliveryReport: (request) => parseReport(options, request),
  };
}
