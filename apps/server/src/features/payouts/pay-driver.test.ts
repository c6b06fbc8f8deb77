import { randomUUID } from 'node:crypto';
import { sendPayoutNumberCodeEndpoint, setPayoutNumberEndpoint } from '@campus-ride/domain/payouts/endpoints';
import { MINUTE_MS, DAY_MS } from '@campus-ride/domain/time/durations';
import { runDueJobs, advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { type TestDriver, createTestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { sendTestWebhook } from '@campus-ride/test-support/payments';
import {
  FAKE_RECIPIENT_PHONES,
  FAKE_TRANSFER_DELAY_MS,
  completeWalletRide,
  setTestPayoutNumber,
  payTestDriver,
  fetchPayouts,
  fetchDriverBalance,
  setTestCommission,
} from '@campus-ride/test-support/payouts';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect, vi } from 'vitest';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { findPayoutNumber, findPayout } from './queries.ts';
import { reconcilePayouts } from './send-payout.ts';

/** `driver` has a balance of 1400 pesewas, and no payout number. */
const test = serverTest.extend<{ driver: TestDriver }>({
  driver: async ({ app }, provideFixture) => {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);
    await provideFixture(driver);
  },
});

async function sendPayoutTo(app: TestApp, driver: TestDriver, phone?: string) {
  await setTestPayoutNumber(app, driver, phone);
  const payout = await payTestDriver(app, driver);
  await runDueJobs(app);
  return payout;
}

async function sendFinalWebhook(app: TestApp, payout: { id: string }) {
  await advanceClock(app, FAKE_TRANSFER_DELAY_MS);
  await Promise.all([sendTestWebhook(app, payout.id, 'transfer'), sendTestWebhook(app, payout.id, 'transfer')]);
}

describe('a transfer', () => {
  test('pays the whole balance to the payout number', async ({ app, driver }) => {
    await setTestPayoutNumber(app, driver, '+233244018265');

    await runOperatorCommand(app, ['payout', 'send', driver.phone]);
    await runDueJobs(app);

    expect(app.paymentGateway.transfers).toMatchObject([{ amountPesewas: 1400, phone: '+233244018265' }]);
    expect(await fetchPayouts(driver)).toMatchObject([{ status: 'paid' }]);
  });

  test('holds the amount before the gateway is reached', async ({ app, driver }) => {
    app.paymentGateway.isAvailable = false;

    await sendPayoutTo(app, driver);

    expect(await fetchDriverBalance(driver)).toBe(0);
    expect(await fetchPayouts(driver)).toMatchObject([{ status: 'pending' }]);
  });

  test('ten concurrent payouts of one balance pay once', async ({ app, driver }) => {
    await setTestPayoutNumber(app, driver);

    const results = await Promise.allSettled(Array.from({ length: 10 }, () => payTestDriver(app, driver)));
    await Promise.all([runDueJobs(app), reconcilePayouts(app.context), reconcilePayouts(app.context)]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(app.paymentGateway.transfers).toMatchObject([{ amountPesewas: 1400 }]);
    expect(await fetchDriverBalance(driver)).toBe(0);
  });

  test('that times out and later succeeds pays once', async ({ app, driver }) => {
    await sendPayoutTo(app, driver, FAKE_RECIPIENT_PHONES.delayed);

    await advanceClock(app, MINUTE_MS);

    expect(app.paymentGateway.transfers).toHaveLength(1);
    expect(await fetchPayouts(driver)).toMatchObject([{ status: 'paid' }]);
    expect(await fetchDriverBalance(driver)).toBe(0);
  });

  test('is retried with the same reference after an outage', async ({ app, driver }) => {
    app.paymentGateway.isAvailable = false;
    const payout = await sendPayoutTo(app, driver);
    app.paymentGateway.isAvailable = true;

    await advanceClock(app, MINUTE_MS);

    expect(app.paymentGateway.transfers).toMatchObject([{ reference: payout.id }]);
  });

  test('is not repeated by a replay of its id', async ({ app, driver }) => {
    await setTestPayoutNumber(app, driver);
    const { id } = await payTestDriver(app, driver, { amountPesewas: 500 });

    await payTestDriver(app, driver, { id, amountPesewas: 500 });

    expect(await fetchDriverBalance(driver)).toBe(900);
  });

  test('that the gateway rejects returns its amount', async ({ app, driver }) => {
    await sendPayoutTo(app, driver, FAKE_RECIPIENT_PHONES.rejected);

    expect(await fetchPayouts(driver)).toMatchObject([{ status: 'failed' }]);
    expect(await fetchDriverBalance(driver)).toBe(1400);
  });

  test.for(['failed', 'reversed'] as const)(
    'that ends as %s returns its amount once',
    async (outcome, { app, driver }) => {
      const payout = await sendPayoutTo(app, driver, FAKE_RECIPIENT_PHONES[outcome]);

      await sendFinalWebhook(app, payout);

      expect(await fetchPayouts(driver)).toMatchObject([{ status: outcome }]);
      expect(await fetchDriverBalance(driver)).toBe(1400);
    },
  );

  test('that succeeds after it failed takes its amount again', async ({ app, driver }) => {
    const payout = await sendPayoutTo(app, driver, FAKE_RECIPIENT_PHONES.rejected);
    vi.spyOn(app.paymentGateway, 'verifyTransfer').mockResolvedValue({ status: 'paid', feePesewas: 0 });

    await sendFinalWebhook(app, payout);

    expect(await fetchDriverBalance(driver)).toBe(0);
    expect(await auditLedger(app.context.database)).toEqual([]);
  });

  test('cannot exceed the balance', async ({ app, driver }) => {
    await setTestPayoutNumber(app, driver);

    await expect(payTestDriver(app, driver, { amountPesewas: 1401 })).rejects.toMatchObject({
      code: 'AMOUNT_OUT_OF_RANGE',
    });
  });

  test("is refused for another campus's driver", async ({ app, driver }) => {
    await expect(payTestDriver(app, driver, { campusIds: [randomUUID()] })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });
});

describe('a manual payout', () => {
  test('needs neither the gateway nor a payout number', async ({ app, driver }) => {
    app.paymentGateway.isAvailable = false;

    await runOperatorCommand(app, ['payout', 'record-paid', driver.email, '--amount', 'GH₵ 10']);

    expect(await fetchDriverBalance(driver)).toBe(400);
  });

  test('that is received clears a negative balance', async ({ app }) => {
    await setTestCommission(app, 15);
    const driver = await createTestDriver(app);
    await completeTestRide(app, await createTestBooking(app, await createTestRider(app)), driver);

    await runOperatorCommand(app, ['payout', 'record-received', driver.email]);

    expect(await fetchPayouts(driver)).toMatchObject([{ method: 'manualReceipt', amountPesewas: 120 }]);
    expect(await fetchDriverBalance(driver)).toBe(0);
  });

  test('appears in payout list', async ({ app, driver }) => {
    await runOperatorCommand(app, ['payout', 'record-paid', driver.email, '--note', 'Receipt 17']);

    expect(await runOperatorCommand(app, ['payout', 'list', '--campus', 'sample'])).toMatch(
      /Kwame Mensah.*GH₵14.*Receipt 17/,
    );
  });

  test('is deducted in payout balances', async ({ app, driver }) => {
    await runOperatorCommand(app, ['payout', 'record-paid', driver.email, '--amount', '10']);

    expect(await runOperatorCommand(app, ['payout', 'balances', '--campus', 'sample'])).toMatch(
      /Kwame Mensah.*GH₵4 .*GH₵10 paid/,
    );
  });
});

describe('a payout number', () => {
  const NEW_PHONE = '+233207654321';

  test('needs the code that was sent to it', async ({ app, driver }) => {
    await driver.api.request(sendPayoutNumberCodeEndpoint, { body: { phone: driver.phone } });
    const body = { network: 'mtn', phone: NEW_PHONE, code: getLastSmsCode(app, driver.phone) } as const;

    await expect(driver.api.request(setPayoutNumberEndpoint, { body })).rejects.toMatchObject({
      code: 'CODE_INCORRECT',
    });
  });

  test('that was changed waits 24 hours', async ({ app, driver }) => {
    await setTestPayoutNumber(app, driver);
    await setTestPayoutNumber(app, driver, NEW_PHONE);

    await advanceClock(app, DAY_MS - 1);
    await expect(payTestDriver(app, driver)).rejects.toMatchObject({ code: 'PAYOUT_NUMBER_UNAVAILABLE' });
    await advanceClock(app, 1);
    expect(await payTestDriver(app, driver)).toMatchObject({ phone: NEW_PHONE });
  });

  test('that was changed is announced to the sign-in number', async ({ app, driver }) => {
    await setTestPayoutNumber(app, driver);

    await setTestPayoutNumber(app, driver, NEW_PHONE);
    await runDueJobs(app);

    expect(app.smsSender.messages.at(-1)).toMatchObject({
      to: driver.phone,
      text: expect.stringContaining('020 765 4321'),
    });
  });

  test('is erased with the account', async ({ app, driver }) => {
    const { id } = await sendPayoutTo(app, driver);

    await deleteTestAccount(driver);

    expect(await findPayoutNumber(app.context.database, driver.id)).toBeUndefined();
    expect(await findPayout(app.context.database, id)).toMatchObject({ phone: null });
  });
});
