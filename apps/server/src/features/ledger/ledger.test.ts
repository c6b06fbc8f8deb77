import { listWalletTransactionsEndpoint } from '@campus-ride/domain/wallet/endpoints';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance, fetchWalletTransactions } from '@campus-ride/test-support/wallet';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { closeWallet } from '../wallet/close-wallet.ts';
import { settleCharge } from './settle-charge.ts';

/** `rider` has a balance of 1000 pesewas. */
const test = serverTest.extend<{ rider: TestUser }>({
  rider: async ({ app }, provideFixture) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 1000);
    await provideFixture(rider);
  },
});

describe('the database', () => {
  test.for([
    ['update ledger_entries set amount_pesewas = 1', 'append-only'],
    ['delete from ledger_transactions', 'append-only'],
    [`insert into ledger_entries select id, 'passSales', null, 1 from ledger_transactions`, 'must sum to zero'],
    ['update wallets set balance_pesewas = -1', 'check constraint'],
  ] as const)('rejects %s', async ([statement, expectedMessage], { app, rider }) => {
    await expect(sql.raw(statement).execute(app.context.database)).rejects.toThrow(expectedMessage);
    expect(await fetchBalance(rider)).toBe(1000);
  });
});

describe('settleCharge', () => {
  async function createBookingId(app: TestApp) {
    return (await createRequestedRide(app)).booking.id;
  }

  async function settleWalletCharge(app: TestApp, rider: TestUser, amountDuePesewas: number, bookingId: string) {
    const { id: driverId } = await createTestDriver(app);
    const terms = { commissionBasisPoints: 0, passSeatEarningsPesewas: null };
    const charge = {
      bookingId,
      userId: rider.id,
      driverId,
      campusId: app.campusId,
      terms,
      amountDuePesewas,
      passCoverPesewas: 0,
    };
    return runInTransaction(app.context, (transaction) =>
      settleCharge(transaction, { ...charge, remainderMethod: 'wallet', destinationName: 'Main Library' }),
    );
  }

  test('debits a balance that equals the charge', async ({ app, rider }) => {
    expect(await settleWalletCharge(app, rider, 1000, await createBookingId(app))).toEqual({
      walletPaidPesewas: 1000,
      cashDuePesewas: 0,
      balancePesewas: 0,
    });
  });

  test('falls back to cash for the whole charge when the balance is one pesewa short', async ({ app, rider }) => {
    expect(await settleWalletCharge(app, rider, 1001, await createBookingId(app))).toEqual({
      walletPaidPesewas: 0,
      cashDuePesewas: 1001,
      balancePesewas: 1000,
    });
  });

  test('refuses to settle a charge twice', async ({ app, rider }) => {
    const bookingId = await createBookingId(app);
    await settleWalletCharge(app, rider, 400, bookingId);

    await expect(settleWalletCharge(app, rider, 400, bookingId)).rejects.toThrow('violates unique constraint');
  });

  test('debits one of two concurrent charges when the balance covers one', async ({ app, rider }) => {
    const bookingIds = [await createBookingId(app), await createBookingId(app)];

    await Promise.all(bookingIds.map((bookingId) => settleWalletCharge(app, rider, 700, bookingId)));

    expect(await fetchBalance(rider)).toBe(300);
  });
});

describe('wallet activity', () => {
  test('pages newest first', async ({ app, rider }) => {
    await creditTestWallet(app, rider, 2000);
    await creditTestWallet(app, rider, 3000);

    const firstPage = await rider.api.request(listWalletTransactionsEndpoint, { querystring: { limit: 2 } });
    const querystring = { limit: 2, cursor: firstPage.nextCursor ?? undefined };
    const lastPage = await rider.api.request(listWalletTransactionsEndpoint, { querystring });

    expect(firstPage.items).toMatchObject([{ amountPesewas: 3000 }, { amountPesewas: 2000 }]);
    expect(lastPage).toMatchObject({ items: [{ amountPesewas: 1000 }], nextCursor: null });
  });

  test("omits other riders' transactions", async ({ app, rider }) => {
    await creditTestWallet(app, await createTestRider(app), 2000);

    expect(await fetchWalletTransactions(rider)).toMatchObject([{ amountPesewas: 1000 }]);
  });
});

describe('refunds due', () => {
  async function createRefundDue(app: TestApp, rider: TestUser) {
    const closure = { userId: rider.id, expectedBalancePesewas: 1000, payoutPhone: '+233201234567' };
    await runInTransaction(app.context, (transaction) => closeWallet(transaction, closure));
    return (await app.context.database.selectFrom('refundsDue').select('id').executeTakeFirstOrThrow()).id;
  }

  test('lists the balance of a closed wallet with its payout number', async ({ app, rider }) => {
    await createRefundDue(app, rider);

    expect(await runOperatorCommand(app, ['refund', 'list'])).toMatch(/GH₵10 .*\+233201234567/);
  });

  test('erases the payout number once the refund is paid', async ({ app, rider }) => {
    await runOperatorCommand(app, ['refund', 'mark-paid', await createRefundDue(app, rider)]);

    expect(await app.context.database.selectFrom('refundsDue').select('payoutPhone').execute()).toEqual([
      { payoutPhone: null },
    ]);
  });

  test('passes the audit after a payout', async ({ app, rider }) => {
    await runOperatorCommand(app, ['refund', 'mark-paid', await createRefundDue(app, rider)]);

    expect(await runOperatorCommand(app, ['ledger', 'audit'])).toBe('Ledger audit passed.');
  });

  test('refuses to mark a refund paid twice', async ({ app, rider }) => {
    const command = ['refund', 'mark-paid', await createRefundDue(app, rider)];
    await runOperatorCommand(app, command);

    await expect(runOperatorCommand(app, command)).rejects.toThrow('no unpaid refund has id');
  });
});
