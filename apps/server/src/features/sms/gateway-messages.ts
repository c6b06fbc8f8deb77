import type { CoreContext } from '../../context.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';
import type { GatewayReport } from './sms-sender.ts';

type GatewayMessageUpdate = { messageId: string } | { status: 'delivered' | 'failed' };

/** A report can arrive before the sender has stored its id, so whichever of the two is stored last applies it. */
async function updateGatewayMessage(context: CoreContext, id: string, update: GatewayMessageUpdate): Promise<void> {
  const { messageId, status } = await context.database
    .insertInto('smsGatewayMessages')
    .values({ id, ...update, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(update))
    .returning(['messageId', 'status'])
    .executeTakeFirstOrThrow();
  if (messageId && status) await recordDeliveryReport(context, { messageId, status });
}

export function saveGatewayMessageId(context: CoreContext, messageId: string, gatewayMessageId: string): Promise<void> {
  return updateGatewayMessage(context, gatewayMessageId, { messageId });
}

/** Ignores `sent`, which the message has been since the gateway accepted it. */
export async function recordGatewayReport(
  context: CoreContext,
  { gatewayMessageId, status }: GatewayReport,
): Promise<void> {
  if (status !== 'sent') await updateGatewayMessage(context, gatewayMessageId, { status });
}
