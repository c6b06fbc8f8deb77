import type { AppContext } from '../../context.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';

export async function sendQueuedSms(
  context: AppContext,
  { messageId }: { messageId: string },
  { isLastAttempt }: { isLastAttempt: boolean },
): Promise<void> {
  const message = await context.database
    .selectFrom('smsMessages')
    .select(['recipient', 'text', 'purpose'])
    .where('id', '=', messageId)
    .where('status', '=', 'queued')
    .executeTakeFirst();
  if (!message?.text) return;

  const isUrgent = message.purpose === 'sos';
  try {
    await context.smsSender.send({ id: messageId, to: message.recipient, text: message.text, isUrgent });
  } catch (error) {
    if (isLastAttempt) await recordDeliveryReport(context, { messageId, status: 'failed' });
    throw error;
  }
  await recordDeliveryReport(context, { messageId, status: 'sent' });
}
