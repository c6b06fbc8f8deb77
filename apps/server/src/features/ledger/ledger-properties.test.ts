import type { RefundBearer } from '@campus-ride/domain/corrections/schemas';
import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchDebtList } from '@campus-ride/test-support/debts';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { LedgerModel, COMMISSION_PERCENT, PASS_SEAT_EARNINGS_PESEWAS } from '@campus-ride/test-support/ledger-model';
import { setTestCommission, fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchPasses, fetchBalance } from '@campus-ride/test-support/wallet';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { auditLedger } from './audit-ledger.ts';

interface ActionParameters {
  amountPesewas: number;
  paymentMethod: PaymentMethod;
  borneBy: RefundBearer;
}

const ACTIONS: Record<string, (model: LedgerModel, parameters: ActionParameters) => Promise<unknown>> = {
  topUp: (model, { amountPesewas }) => model.topUpWallet(amountPesewas),
  declinedTopUp: (model, { amountPesewas }) => model.declineTopUp(amountPesewas),
  chargeback: (model) => model.chargeBackLastTopUp(),
  purchase: (model) => model.purchaseBundle(),
  ride: (model, { paymentMethod }) => model.takeRide(paymentMethod, true),
  unpaidRide: (model, { paymentMethod }) => model.takeRide(paymentMethod, false),
  cancellation: (model, { paymentMethod }) => model.cancelRide(paymentMethod),
  refund: (model) => model.refundLastRide(),
  partialRefund: (model, { borneBy }) => model.refundThirdOfLastRide(borneBy),
  debtClosure: (model) => model.closeOldestDebt(),
  payout: (model) => model.settleDriverBalance(true),
  failedPayout: (model) => model.settleDriverBalance(false),
};

/** An action does nothing when its precondition is unmet, so the seed must be one that reaches all of these. */
const EXPECTED_POSTINGS = [
  'fare commission',
  'fare passSales',
  'refund refundExpense',
  'refund driverRefunds',
  'chargeback wallet',
  'chargeback debts',
  'unpaidCash driverCash',
  'fareRecovery wallet',
  'debtClosure debts',
  'payoutSuccess gateway',
  'payoutFailure driverPayouts',
  'driverPayout manualReceipts',
];

const actionArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(ACTIONS)),
  amountPesewas: fc.integer({ min: 1000, max: 9000 }),
  paymentMethod: fc.constantFrom('wallet', 'cash', 'pass'),
  borneBy: fc.constantFrom('operator', 'driver'),
});

async function listPostingKinds({ context }: TestApp) {
  const rows = await context.database
    .selectFrom('ledgerTransactions')
    .innerJoin('ledgerEntries', 'transactionId', 'id')
    .select(['type', 'account'])
    .distinct()
    .execute();
  return rows.map(({ type, account }) => `${type} ${account}`);
}

test('the ledger agrees with the model after a random sequence of actions', async ({ app }) => {
  await setTestCommission(app, COMMISSION_PERCENT, PASS_SEAT_EARNINGS_PESEWAS);

  const property = fc.asyncProperty(fc.array(actionArbitrary, { minLength: 60, maxLength: 70 }), async (actions) => {
    const rider = await createTestRider(app);
    const driver = await createTestDriver(app);
    const model = new LedgerModel(app, rider, driver);

    for (const action of actions) await ACTIONS[action.type]?.(model, action);
    await driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

    const bundles = (await fetchPasses(rider)).filter((pass) => pass.kind === 'bundle');
    const transfers = app.paymentGateway.transfers.filter(({ phone }) => phone === driver.phone);
    expect(await auditLedger(app.context.database)).toEqual([]);
    expect(await fetchBalance(rider)).toBe(model.balancePesewas);
    expect(await fetchDriverBalance(driver)).toBe(model.driverBalancePesewas);
    expect(sumAmounts(transfers)).toBe(model.transferredPesewas);
    expect(sumAmounts((await fetchDebtList(rider)).debts)).toBe(sumAmounts(model.debts));
    expect(bundles.reduce((sum, bundle) => sum + bundle.ridesLeft, 0)).toBe(model.ridesLeft);
  });

  await fc.assert(property, { seed: 4, numRuns: 4, unbiased: true, endOnFailure: true });
  expect(await listPostingKinds(app)).toEqual(expect.arrayContaining(EXPECTED_POSTINGS));
});
