import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completePaymentPage, createTestTopUp } from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { sql } from 'kysely';
import { expect } from 'vitest';

test('fails on a corrupted balance', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);

  await app.context.database.updateTable('wallets').set({ balancePesewas: 2001 }).execute();

  await expect(runOperatorCommand(app, ['ledger', 'audit'])).rejects.toThrow(
    `wallet ${rider.id} has balance 2001, but its entries sum to 2000`,
  );
});

test.for([
  {
    fault: 'an unbalanced transaction',
    statement: `
      alter table ledger_entries disable trigger append_only;
      delete from ledger_entries where account = 'passSales';
      alter table ledger_entries enable trigger append_only`,
    expectedMessage: 'sum to 800, expected 0',
  },
  {
    fault: 'a completed booking that is not fully settled',
    statement: 'update bookings set fare_pesewas = 900, base_fare_pesewas = 900',
    expectedMessage: 'has fare 900, but 800 was settled',
  },
  {
    fault: 'a wallet charge without its debit',
    statement: `update booking_charges set remainder_method = 'wallet', pass_cover_pesewas = 0`,
    expectedMessage: 'but 0 was debited',
  },
  {
    fault: 'a refunded charge without its credit',
    statement: 'update booking_charges set refunded_pesewas = 800, pass_cover_pesewas = 0',
    expectedMessage: 'but 0 was refunded',
  },
  {
    fault: 'a credit without a successful charge',
    statement: `update payment_attempts set status = 'declined'`,
    expectedMessage: 'but 2000 was credited',
  },
  {
    fault: "a driver's balance that differs from their entries",
    statement: 'update driver_balances set balance_pesewas = 801',
    expectedMessage: 'has balance 801, but their entries sum to 800',
  },
  {
    fault: 'a commission that was not taken',
    statement: 'update bookings set commission_basis_points = 1500',
    expectedMessage: 'has commission 0 on 800',
  },
  {
    fault: 'a chargeback without its debit',
    statement: 'update payment_attempts set charged_back_pesewas = 500',
    expectedMessage: 'chargebacks total 500, but their entries sum to 0',
  },
  {
    fault: 'a reservation that outlives its booking',
    statement: 'update pass_reservations set consumed_at = null',
    expectedMessage: 'still reserves pass',
  },
])('fails on $fault', async ({ statement, expectedMessage }, { app }) => {
  const rider = await createTestRider(app);
  await completePaymentPage(app, (await createTestTopUp(rider, 2000)).pageUrl);
  await grantTestPass(app, rider, { rideCount: 3 });
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));

  await sql.raw(statement).execute(app.context.database);

  await expect(runOperatorCommand(app, ['ledger', 'audit'])).rejects.toThrow(expectedMessage);
});
