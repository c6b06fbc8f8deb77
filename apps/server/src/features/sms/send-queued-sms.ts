import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { saveGatewayMessageId } from './gateway-messages.ts';
import { URGENT_PURPOSES } from './job-definitions.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';

// After an outage, an older message would describe a ride that is over.
const MAX_QUEUE_TIME_MS = HOUR_MS;

export async function sendQueuedSms(context: AppContext, { messageId }: { messageId: string }): Promise<void> {
  const message = await context.database
    .updateTable('smsMessages')
    .set({ attemptStartedAt: context.clock.now() })
    .where('id', '=', messageId)
    .where('status', '=', 'queued')
    .returning(['recipient', 'text', 'purpose', 'createdAt'])
    .executeTakeFirst();
  if (!message?.text) return;

  const isUrgent = URGENT_PURPOSES.includes(message.purpose);
  const isStale = addMilliseconds(message.createdAt, MAX_QUEUE_TIME_MS) < context.clock.now();
  if (isStale && !isUrgent) return recordDeliveryReport(context, { messageId, status: 'failed' });

  const gatewayMessageId = await context.smsSender.send({
    id: messageId,
    to: message.recipient,
    text: message.text,
    isUrgent,
  });
  await recordDeliveryReport(context, { messageId, status: 'sent' });
  if (gatewayMessageId) await saveGatewayMessageId(context, messageId, gatewayMessageId);
}
