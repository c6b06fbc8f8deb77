import { getTargetApp } from '@campus-ride/domain/notifications/get-target-app';
import type { NotificationKind } from '@campus-ride/domain/notifications/schemas';
import { addMilliseconds, calculateSecondsUntil, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { checkPushReceiptJob, sendPushJob, type SendPushPayload } from './job-definitions.ts';
import { getPushPriority } from './push-priority.ts';
import { deletePushToken, findPushToken, listPushTokenIds } from './push-tokens.ts';

// Expo's guide recommends this delay before reading a receipt.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

interface Push extends Omit<SendPushPayload, 'pushTokenId'> {
  kind?: NotificationKind;
  /** Limits the push to one of the user's devices. */
  sessionId?: string | null;
}

/** Pushes without storing a notification. `push.target` selects the app. */
export async function enqueuePush(
  transaction: TransactionContext,
  userId: string,
  { kind, sessionId, ...push }: Push,
): Promise<void> {
  const app = getTargetApp(push.target);
  const priority = getPushPriority(push.channel, kind);
  for (const pushTokenId of await listPushTokenIds(transaction.database, userId, app, sessionId)) {
    await transaction.enqueueJob(sendPushJob, { ...push, pushTokenId }, { priority });
  }
}

export async function sendPush(
  context: AppContext,
  { pushTokenId, expiresAt, ...content }: SendPushPayload,
): Promise<void> {
  const token = await findPushToken(context.database, pushTokenId);
  const ttlSeconds = calculateSecondsUntil(expiresAt, context.clock.now());
  if (!token || ttlSeconds === 0) return;

  const ticket = await context.pushSender.send({ ...content, token, ttlSeconds });
  if (ticket.status === 'deviceNotRegistered') return deletePushToken(context.database, pushTokenId);

  const startAfter = addMilliseconds(context.clock.now(), RECEIPT_DELAY_MS);
  await runInTransaction(context, (transaction) =>
    transaction.enqueueJob(checkPushReceiptJob, { pushTokenId, receiptId: ticket.receiptId }, { startAfter }),
  );
}

export async function checkPushReceipt(
  context: AppContext,
  { pushTokenId, receiptId }: { pushTokenId: string; receiptId: string },
): Promise<void> {
  const status = await context.pushSender.getReceiptStatus(receiptId);
  if (status === 'pending') throw new Error(`push receipt ${receiptId} is not available yet`);
  if (status === 'deviceNotRegistered') await deletePushToken(context.database, pushTokenId);
}
