import { SECOND_MS, HOUR_MS, addMilliseconds } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { PayoutRow } from '../../database/tables/payouts.ts';
import { getUser } from '../auth/queries.ts';
import { callGateway } from '../payments/call-gateway.ts';
import type { PaymentGateway, TransferRequest, TransferState } from '../payments/payment-gateway.ts';
import { applyTransferState } from './apply-transfer-state.ts';
import { isUnattempted } from './open-payout.ts';
import { findPayout } from './queries.ts';

const BATCH_SIZE = 50;
// Longer than the gateway calls of one attempt, so that two attempts never overlap.
const MIN_RETRY_DELAY_MS = 50 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const RETRY_DELAY_TO_AGE_RATIO = 0.25;

const NO_GATEWAY_STATE: TransferState = {
  status: 'failed',
  message: 'Paystack isn’t set up. Pay by hand and record it.',
};

/** Postpones the next attempt. Returns false if none was due by `dueAt`, as when another process has claimed it. */
async function claimAttempt(
  { database, clock }: AppContext,
  { id, createdAt }: PayoutRow,
  dueAt: Date,
): Promise<boolean> {
  const now = clock.now();
  const ageMs = now.getTime() - createdAt.getTime();
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, ageMs * RETRY_DELAY_TO_AGE_RATIO));
  const { numUpdatedRows } = await database
    .updateTable('payouts')
    .set({ reconcileAt: addMilliseconds(now, delayMs) })
    .where('id', '=', id)
    .where('reconcileAt', '<=', dueAt)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Starts the transfer unless the gateway already has its reference, and returns its state. */
async function ensureTransfer(gateway: PaymentGateway, request: TransferRequest): Promise<TransferState> {
  const earlierState = await gateway.verifyTransfer(request.reference);
  if (earlierState) return earlierState;

  const submission = await gateway.startTransfer(request);
  // A rejection can also mean that an earlier request, which timed out, has arrived meanwhile.
  const state = await gateway.verifyTransfer(request.reference);
  if (state) return state;
  return submission.status === 'rejected'
    ? { status: 'failed', message: submission.message }
    : { status: 'pending', message: null };
}

async function attemptPayout(context: AppContext, payout: PayoutRow, dueAt: Date): Promise<void> {
  // The CLI cannot see the server's settings, so it can hold a transfer that nothing will send.
  if (!context.paymentGateway && isUnattempted(payout)) {
    return runInTransaction(context, (transaction) => applyTransferState(transaction, payout, NO_GATEWAY_STATE));
  }

  const { id: reference, userId, amountPesewas, phone, network } = payout;
  if (phone === null || network === null || !(await claimAttempt(context, payout, dueAt))) return;

  const recipientName = (await getUser(context.database, userId)).name ?? 'Campus Ride user';
  const state = await callGateway(context, (gateway) =>
    ensureTransfer(gateway, { reference, amountPesewas, recipientName, phone, network }),
  );
  if (state) await runInTransaction(context, (transaction) => applyTransferState(transaction, payout, state));
}

/** Makes the first attempt. After an unknown outcome the amount stays held, and `reconcilePayouts` tries again. */
export async function sendPayout(context: AppContext, payoutId: string): Promise<void> {
  const payout = await findPayout(context.database, payoutId);
  if (payout) await attemptPayout(context, payout, payout.createdAt);
}

export async function reconcilePayouts(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const payouts = await context.database
    .selectFrom('payouts')
    .selectAll()
    .where('reconcileAt', '<=', now)
    .orderBy('reconcileAt')
    .limit(BATCH_SIZE)
    .execute();
  await Promise.all(payouts.map((payout) => attemptPayout(context, payout, now)));
}

/** Verifies a transfer that a webhook named, whatever the payout's status. Returns false if the gateway failed. */
export async function confirmPayout(context: AppContext, reference: string): Promise<boolean> {
  const payout = await findPayout(context.database, reference);
  if (payout?.method !== 'transfer') return true;

  const state = await callGateway(context, (gateway) => gateway.verifyTransfer(reference));
  if (!state) return false;

  await runInTransaction(context, (transaction) => applyTransferState(transaction, payout, state));
  return true;
}
