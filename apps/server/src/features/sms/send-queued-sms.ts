import type { AppContext } from '../../context.ts';
import { URGENT_PURPOSES } from './job-definitions.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';

export async function sendQueuedSms(context: AppContext, { messageId }: { messageId: string }): Promise<void> {
  const message = await context.database
    .selectFrom('smsMessages')
    .select(['recipient', 'text', 'purpose'])
    .where('id', '=', messageId)
    .where('status', '=', 'queued')
    .executeTakeFirst();
  if (!message?.text) return;

  const isUrgent = URGENT_PURPOSES.includes(message.purpose);
  await context.smsSender.send({ id: messageId, to: message.recipient, text: message.text, isUrgent });
  await recordDeliveryReport(context, { messageId, status: 'sent' });
}
