import { randomUUID } from 'node:crypto';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { PaymentRow } from '../../database/tables/payments.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { notifyOfBalance } from '../ledger/notify-of-balance.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { type StoredPassPurchase, addPassRefund, listPassPurchases } from '../pass-records/pass-purchases.ts';
import { creditPassRefund } from '../passes/credit-pass-refund.ts';
import { withdrawPass } from '../passes/withdraw-pass.ts';
import { deductFromRefundDue } from '../refunds/refund-due-changes.ts';
import { getWalletBalance, lockWallet } from '../wallet-records/queries.ts';

interface Chargeback {
  payment: PaymentRow;
  reference: string;
  amountPesewas: number;
  /** False if the payer won a dispute, true if the operator made the refund. */
  isOperatorRefund: boolean;
}

/**
 * Withdraws the pass, and returns the pesewas of `amountPesewas` that its unused rides or days cover. Any further
 * unused value goes to the wallet, unless the holder forfeited the pass by deleting their account.
 */
async function recoverFromPass(
  transaction: TransactionContext,
  purchase: StoredPassPurchase,
  amountPesewas: number,
): Promise<number> {
  const { database } = transaction;
  const refundablePesewas = Math.max(0, (await withdrawPass(transaction, purchase)) - purchase.refundedPesewas);
  const recoveredPesewas = Math.min(amountPesewas, refundablePesewas);
  await addPassRefund(database, purchase.id, recoveredPesewas);

  const excessPesewas = refundablePesewas - recoveredPesewas;
  const { closedAt } = await lockWallet(database, purchase.userId);
  if (excessPesewas > 0 && !closedAt) {
    await creditPassRefund(transaction, purchase, { causeId: purchase.id, amountPesewas: excessPesewas });
  }
  return recoveredPesewas;
}

/**
 * Deducts up to `maxPesewas` from a deleted account's refunds due. An operator who refunds one at the gateway may mark
 * it as paid before the webhook arrives. That is one payment, so it is counted as `alreadyPaidPesewas`.
 */
async function recoverFromRefundsDue(
  transaction: TransactionContext,
  { payment, reference, isOperatorRefund }: Chargeback,
  maxPesewas: number,
): Promise<{ unpaidPesewas: number; alreadyPaidPesewas: number }> {
  const refunds = await transaction.database
    .selectFrom('refundsDue')
    .selectAll()
    .where('userId', '=', payment.userId)
    .where('payoutId', 'is', null)
    .$if(!isOperatorRefund, (query) => query.where('paidAt', 'is', null))
    .orderBy(sql`gateway_reference is distinct from ${reference}`)
    .orderBy(sql`paid_at is not null`)
    .execute();

  let unpaidPesewas = 0;
  let alreadyPaidPesewas = 0;
  for (const refund of refunds) {
    const amountPesewas = Math.min(
      maxPesewas - unpaidPesewas - alreadyPaidPesewas,
      refund.amountPesewas - refund.deductedPesewas,
    );
    await deductFromRefundDue(transaction, refund.id, amountPesewas);
    if (refund.paidAt) alreadyPaidPesewas += amountPesewas;
    else unpaidPesewas += amountPesewas;
  }
  return { unpaidPesewas, alreadyPaidPesewas };
}

/** Several chargebacks of one charge add up to one debt. */
async function addDebt(
  transaction: TransactionContext,
  { payment, reference }: Chargeback,
  amountPesewas: number,
): Promise<void> {
  const { userId, campusId } = payment;
  await transaction.database
    .insertInto('debts')
    .values({ userId, campusId, gatewayReference: reference, amountPesewas, createdAt: transaction.now })
    .onConflict((conflict) =>
      conflict
        .column('gatewayReference')
        .where('closedAt', 'is', null)
        .doUpdateSet({ amountPesewas: sql`debts.amount_pesewas + ${amountPesewas}` }),
    )
    .execute();
  publishResourceChange(transaction, userId, 'wallet');
}

function describeRecovery(
  purchase: StoredPassPurchase | undefined,
  walletPesewas: number,
  debtPesewas: number,
): string {
  const sentences = ['The money went back to the mobile money account.'];
  if (purchase?.withdrawnAt === null) sentences.push(`Your ${formatPassName(purchase.terms)} has ended.`);
  if (walletPesewas > 0) sentences.push(`${formatCedis(walletPesewas)} was taken from your wallet.`);
  if (debtPesewas > 0) sentences.push(`You owe ${formatCedis(debtPesewas)} that was already spent.`);
  return sentences.join(' ');
}

/**
 * Takes the amount from the pass that the charge bought, then from the wallet or its refunds due. The rest is a debt.
 * The caller holds the lock of the pass's campus, and `lockWallet`.
 */
export async function postChargeback(transaction: TransactionContext, chargeback: Chargeback): Promise<void> {
  const { database } = transaction;
  const { payment, reference, amountPesewas } = chargeback;
  const { userId, campusId, supportReference } = payment;

  const [purchase] = await listPassPurchases(database, { causeId: reference, type: 'payment' });
  const passPesewas = purchase ? await recoverFromPass(transaction, purchase, amountPesewas) : 0;
  const walletPesewas = Math.min(amountPesewas - passPesewas, await getWalletBalance(database, userId));
  const uncoveredPesewas = amountPesewas - passPesewas - walletPesewas;
  const { unpaidPesewas, alreadyPaidPesewas } = await recoverFromRefundsDue(transaction, chargeback, uncoveredPesewas);
  const debtPesewas = uncoveredPesewas - unpaidPesewas - alreadyPaidPesewas;
  if (debtPesewas > 0) await addDebt(transaction, chargeback, debtPesewas);

  await postLedgerTransaction(transaction, {
    // A charge can be returned in parts, so its reference is not a unique cause. `chargedBackPesewas` stops a repeat.
    cause: { type: 'chargeback', causeId: randomUUID(), userId },
    campusId,
    entries: [
      { account: 'passSales', amountPesewas: -passPesewas },
      { account: 'wallet', ownerId: userId, amountPesewas: -walletPesewas },
      { account: 'refundsDue', amountPesewas: -unpaidPesewas },
      { account: 'payouts', amountPesewas: -alreadyPaidPesewas },
      { account: 'debts', ownerId: userId, amountPesewas: -debtPesewas },
      { account: 'gateway', amountPesewas },
    ],
    activity: {
      type: 'chargeback',
      amountPesewas: -walletPesewas,
      description: `Payment ${supportReference} reversed`,
    },
  });
  await notifyOfBalance(transaction, userId, {
    title: `${formatCedis(amountPesewas)} of payment ${supportReference} was reversed`,
    body: describeRecovery(purchase, walletPesewas, debtPesewas),
    target: { type: debtPesewas > 0 ? 'debts' : 'wallet' },
  });
}
