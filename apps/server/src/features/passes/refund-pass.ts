import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { assertInScope } from '../campuses/campus-scope.ts';
import { assertAmountInRange } from '../ledger/assert-amount-in-range.ts';
import { getPassPurchase } from '../pass-records/pass-purchases.ts';
import { type CorrectionRequest, listReplayedCorrections, recordCorrection } from '../refunds/corrections.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { creditPassRefund } from './credit-pass-refund.ts';
import { withdrawPass } from './withdraw-pass.ts';

interface PassRefundRequest extends CorrectionRequest {
  purchaseId: string;
}

/** Withdraws a pass and credits the wallet. `amountPesewas` defaults to the value of the unused rides or days. */
export async function refundPass(transaction: TransactionContext, request: PassRefundRequest): Promise<CorrectionRow> {
  const { database } = transaction;
  const { id, purchaseId, reason } = request;
  const { userId, campusId } = await getPassPurchase(database, purchaseId);
  assertInScope(request, campusId, `pass purchase ${purchaseId}`);
  await lockCampus(database, campusId);
  await lockWallet(database, userId);

  const subject = { kind: 'passRefund', subjectId: purchaseId } as const;
  const [storedCorrection] = await listReplayedCorrections(database, request, subject);
  if (storedCorrection) return storedCorrection;

  const purchase = await getPassPurchase(database, purchaseId);
  if (purchase.withdrawnAt) {
    throw new ApiError('NOTHING_TO_CORRECT', `pass purchase ${purchaseId} is already withdrawn`);
  }
  const unusedPesewas = await withdrawPass(transaction, purchase);
  const amountPesewas = request.amountPesewas ?? unusedPesewas;
  assertAmountInRange(amountPesewas, purchase.pricePesewas, 'the price paid');

  await creditPassRefund(transaction, purchase, { causeId: id, amountPesewas });
  return recordCorrection(transaction, { ...subject, id, userId, amountPesewas, reason });
}
