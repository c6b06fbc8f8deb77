import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { confirmTestCash, createDebitedCashTrip } from '@campus-ride/test-support/cash';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { buildDriverStatement } from '../earnings/build-driver-statement.ts';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listRefundsDue } from './refunds-due.ts';

const OPERATION_ORDERS = [
  ['confirmCash', 'refundBooking', 'deleteAccount'],
  ['confirmCash', 'deleteAccount', 'refundBooking'],
  ['refundBooking', 'confirmCash', 'deleteAccount'],
  ['refundBooking', 'deleteAccount', 'confirmCash'],
  ['deleteAccount', 'confirmCash', 'refundBooking'],
  ['deleteAccount', 'refundBooking', 'confirmCash'],
] as const;

describe.for(OPERATION_ORDERS)('a fare paid by both wallet and cash, after %s, %s, %s', (operationNames) => {
  async function runOperations(app: TestApp) {
    const { rider, driver, booking, shownCash } = await createDebitedCashTrip(app);
    const operations = {
      confirmCash: () => confirmTestCash(driver, shownCash),
      refundBooking: () => runOperatorCommand(app, ['booking', 'refund', booking.id]),
      deleteAccount: async () =>
        rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: await fetchBalance(rider) } }),
    };
    for (const operationName of operationNames) await operations[operationName]();
  }

  // The rider topped up 2000 and paid 1400 in cash.
  test('is free for the rider', async ({ app }) => {
    await runOperations(app);

    const refundsDue = await listRefundsDue(app.context.database);

    expect(refundsDue.reduce((sum, refund) => sum + refund.amountPesewas, 0)).toBe(3400);
  });

  test("counts once in the driver's statement", async ({ app }) => {
    await runOperations(app);

    const statement = await buildDriverStatement(app.context.database, new Date('2027-01-11'), new Date('2027-01-12'));

    expect(statement).toMatchObject([{ cashPesewas: 1400, walletPesewas: 0 }]);
  });

  test('passes the audit', async ({ app }) => {
    await runOperations(app);

    expect(await auditLedger(app.context.database)).toEqual([]);
  });
});
