import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DatabaseTransaction } from '../../database/schema.ts';
import type { PayoutNumberRow, PayoutRow } from '../../database/tables/payouts.ts';
import { assertInScope } from '../campuses/campus-scope.ts';
import { getDriverBalance } from '../earnings/driver-balance.ts';
import { assertAmountInRange } from '../ledger/assert-amount-in-range.ts';
import { notifyDriverOfBalance } from '../ledger/notify-of-balance.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { type PayoutRequest, findReplayedPayout, openTransfer } from './open-payout.ts';
import { findPayoutNumber } from './queries.ts';

interface DriverPayoutRequest extends PayoutRequest {
  driverId: string;
}

interface ManualPayoutRequest extends DriverPayoutRequest {
  method: 'manualPayment' | 'manualReceipt';
  /** For staff only, for example a receipt number. */
  note?: string;
}

/** The wallet's lock serialises a driver's payouts. Returns the driver's campus id. */
async function lockDriverPayouts(database: DatabaseTransaction, request: DriverPayoutRequest): Promise<string> {
  const { driverId } = request;
  const { campusId } = await database
    .selectFrom('drivers')
    .select('campusId')
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `driver ${driverId} does not exist`));
  assertInScope(request, campusId, `driver ${driverId}`);
  await lockWallet(database, driverId);
  return campusId;
}

async function getUsablePayoutNumber(
  { database, now }: TransactionContext,
  driverId: string,
): Promise<PayoutNumberRow> {
  const payoutNumber = await findPayoutNumber(database, driverId);
  if (!payoutNumber) throw new ApiError('PAYOUT_NUMBER_UNAVAILABLE', `driver ${driverId} has set no payout number`);
  if (payoutNumber.usableAt > now) {
    const message = `the payout number of driver ${driverId} changed, and is usable from ${payoutNumber.usableAt.toISOString()}`;
    throw new ApiError('PAYOUT_NUMBER_UNAVAILABLE', message);
  }
  return payoutNumber;
}

/** Starts a transfer to the driver's payout number. `amountPesewas` defaults to the whole balance. */
export async function payDriver(transaction: TransactionContext, request: DriverPayoutRequest): Promise<PayoutRow> {
  const { database } = transaction;
  const { id, driverId: userId } = request;
  const campusId = await lockDriverPayouts(database, request);
  const storedPayout = await findReplayedPayout(database, request, { userId, refundDueId: null, method: 'transfer' });
  if (storedPayout) return storedPayout;

  const { phone, network } = await getUsablePayoutNumber(transaction, userId);
  const balancePesewas = await getDriverBalance(database, userId);
  const amountPesewas = request.amountPesewas ?? balancePesewas;
  assertAmountInRange(amountPesewas, balancePesewas, "the driver's balance");
  return openTransfer(transaction, { id, userId, campusId, refundDueId: null, amountPesewas, phone, network });
}

/** Records money that moved outside the gateway. `amountPesewas` defaults to what brings the balance to 0. */
export async function recordManualPayout(
  transaction: TransactionContext,
  request: ManualPayoutRequest,
): Promise<PayoutRow> {
  const { database, now } = transaction;
  const { id, driverId: userId, method, note } = request;
  const campusId = await lockDriverPayouts(database, request);
  const storedPayout = await findReplayedPayout(database, request, { userId, refundDueId: null, method });
  if (storedPayout) return storedPayout;

  const isReceipt = method === 'manualReceipt';
  const sign = isReceipt ? -1 : 1;
  const owedPesewas = sign * (await getDriverBalance(database, userId));
  const amountPesewas = request.amountPesewas ?? owedPesewas;
  assertAmountInRange(amountPesewas, owedPesewas, isReceipt ? 'what the driver owes' : "the driver's balance");

  await postLedgerTransaction(transaction, {
    cause: { type: 'driverPayout', causeId: id, userId },
    campusId,
    entries: [
      { account: 'driverPayouts', ownerId: userId, amountPesewas: -sign * amountPesewas },
      { account: isReceipt ? 'manualReceipts' : 'payouts', amountPesewas: sign * amountPesewas },
    ],
  });
  const amount = formatCedis(amountPesewas);
  await notifyDriverOfBalance(transaction, userId, {
    title: isReceipt ? `You paid the operator ${amount}` : `The operator paid you ${amount}`,
    body: 'Your balance is updated. Contact the operator if this is wrong.',
  });
  return database
    .insertInto('payouts')
    .values({ id, userId, campusId, method, status: 'paid', amountPesewas, note, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
