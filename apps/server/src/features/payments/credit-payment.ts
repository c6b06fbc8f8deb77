import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import { formatPaymentSuccess } from '@campus-ride/domain/payments/format-payment-success';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { MOBILE_MONEY_NAMES, type MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { postLedgerTransaction, type WalletActivity } from '../ledger/post-ledger-transaction.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { sellPass } from '../passes/sell-pass.ts';
import { getPayment } from '../payment-records/queries.ts';
import { recordRefundDue } from '../refunds/refund-due-changes.ts';
import { lockWallet } from '../wallet-records/queries.ts';

// By then the payer has probably left the payment page.
const LATE_SUCCESS_THRESHOLD_MS = MINUTE_MS;

interface ReceivedCharge {
  reference: string;
  userId: string;
  amountPesewas: number;
  network: MobileMoneyNetwork;
}

export function buildTopUpActivity(amountPesewas: number, network: MobileMoneyNetwork): WalletActivity {
  return { type: 'topUp', amountPesewas, description: `${MOBILE_MONEY_NAMES[network]} top-up`, network };
}

export async function creditWallet(transaction: TransactionContext, charge: ReceivedCharge): Promise<void> {
  const { reference, userId, amountPesewas, network } = charge;
  await postLedgerTransaction(transaction, {
    cause: { type: 'payment', causeId: reference, userId },
    entries: [
      { account: 'gateway', amountPesewas: -amountPesewas },
      { account: 'wallet', ownerId: userId, amountPesewas },
    ],
    activity: buildTopUpActivity(amountPesewas, network),
  });
}

function buyPass(transaction: TransactionContext, charge: ReceivedCharge, product: PassProduct): Promise<void> {
  const { reference, userId, network } = charge;
  const cause = { type: 'payment', causeId: reference, userId } as const;
  return sellPass(transaction, { cause, source: { account: 'gateway' }, product, network });
}

function recordChargeAsRefundDue(transaction: TransactionContext, charge: ReceivedCharge): Promise<void> {
  const { reference, userId, amountPesewas } = charge;
  return recordRefundDue(transaction, {
    cause: { type: 'payment', causeId: reference, userId },
    source: { account: 'gateway' },
    amountPesewas,
    gatewayReference: reference,
  });
}

/** Applies a verified charge once, even if the payment has expired or the attempt was reported as declined. */
export async function creditPayment(
  transaction: TransactionContext,
  paymentId: string,
  charge: ReceivedCharge,
): Promise<void> {
  const { database, now } = transaction;
  const wallet = await lockWallet(database, charge.userId);
  const payment = await getPayment(database, paymentId, now);

  const attempt = await database
    .updateTable('paymentAttempts')
    .set({ status: 'succeeded', creditedPesewas: charge.amountPesewas, message: null, reconcileAt: null })
    .where('reference', '=', charge.reference)
    .where('status', '!=', 'succeeded')
    .returning('createdAt')
    .executeTakeFirst();
  if (!attempt) return;
  if (wallet.closedAt) return recordChargeAsRefundDue(transaction, charge);

  // If two attempts of one payment succeed, the first buys the pass and the second goes to the wallet.
  const product = payment.status === 'succeeded' ? null : payment.passProduct;
  await (product ? buyPass(transaction, charge, product) : creditWallet(transaction, charge));
  publishResourceChange(transaction, charge.userId, 'payments');

  if (now >= addMilliseconds(attempt.createdAt, LATE_SUCCESS_THRESHOLD_MS)) {
    await notifyUser(transaction, charge.userId, {
      kind: 'walletUpdate',
      title: 'Payment received',
      body: formatPaymentSuccess(charge.amountPesewas, product),
      target: { type: 'wallet' },
    });
  }
}
