import { randomUUID } from 'node:crypto';
import {
  creditPaymentEndpoint,
  exportDriverBalancesEndpoint,
  getLedgerAuditEndpoint,
  getMoneyOverviewEndpoint,
  listCampusPaymentsEndpoint,
  listCampusPayoutsEndpoint,
  listRefundsDueEndpoint,
  markRefundPaidEndpoint,
  payDriverEndpoint,
  sendRefundDueEndpoint,
  startLedgerAuditEndpoint,
} from '@campus-ride/domain/console/money';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { completeTestPayment, FAKE_PAYER_PHONES } from '@campus-ride/test-support/payments';
import { completeWalletRide, setTestCommission, storeTestPayoutNumber } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff, listTestAuditEntries } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, deleteTestAccount, fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

const reason = 'Weekly run';

async function createAdmin(app: TestApp) {
  return { ...(await createTestStaff(app)), params: { campusId: app.campusId } };
}

test("totals a wallet ride in the week's overview", async ({ app }) => {
  const { api, params } = await createAdmin(app);
  await setTestCommission(app, 10);
  await completeWalletRide(app, await createTestDriver(app));

  expect(await api.request(getMoneyOverviewEndpoint, { params })).toMatchObject({
    drivers: [{ tripCount: 1, grossPesewas: 1400, commissionPesewas: 140, balancePesewas: 1260 }],
    wallets: { walletCount: 1, balancePesewas: 600 },
  });
});

test("keeps a driver's name as text in the CSV", async ({ app }) => {
  const { api, params } = await createAdmin(app);
  await createTestDriver(app, { name: '=1+1' });

  expect((await api.request(exportDriverBalancesEndpoint, { params })).csv).toContain("\n'=1+1,,,0,0,0,0,0");
});

describe.for([
  ['transfer', 'payout.send'],
  ['manualPayment', 'payout.record'],
])('a repeated %s', ([method, action]) => {
  async function payDriverTwice(app: TestApp) {
    const admin = await createAdmin(app);
    const driver = await createTestDriver(app);
    await storeTestPayoutNumber(app, driver, driver.phone);
    await completeWalletRide(app, driver);
    const request = { params: { id: driver.id }, body: { id: randomUUID(), method, amountPesewas: 500, reason } };
    await admin.api.request(payDriverEndpoint, request);
    await admin.api.request(payDriverEndpoint, request);
    return admin;
  }

  test('pays once', async ({ app }) => {
    const { api, params } = await payDriverTwice(app);

    expect((await api.request(listCampusPayoutsEndpoint, { params, querystring: {} })).items).toMatchObject([
      { method, amountPesewas: 500 },
    ]);
  });

  test('is audited once', async ({ app }) => {
    await payDriverTwice(app);

    expect(await listTestAuditEntries(app)).toMatchObject([{ action, reason, details: { amountPesewas: 500 } }]);
  });
});

test('credits a payment from the list of mismatched ones', async ({ app }) => {
  const { api, params } = await createAdmin(app);
  const rider = await createTestRider(app);
  await completeTestPayment(app, rider, 2000, FAKE_PAYER_PHONES.mismatched);
  const { items } = await api.request(listCampusPaymentsEndpoint, { params, querystring: { status: 'mismatched' } });

  await api.request(creditPaymentEndpoint, {
    params: { id: items[0].id },
    body: { id: randomUUID(), amountPesewas: 1000, reason },
  });

  expect(await fetchBalance(rider)).toBe(1000);
});

test.for([
  ['refundDue.send', sendRefundDueEndpoint],
  ['refundDue.markPaid', markRefundPaidEndpoint],
])('audits %s', async ([action, endpoint], { app }) => {
  const { api, params } = await createAdmin(app);
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await deleteTestAccount(rider);
  const [{ id }] = await api.request(listRefundsDueEndpoint, { params });

  await api.request(endpoint, { params: { id }, body: { id: randomUUID(), network: 'mtn', reason } });

  expect(await listTestAuditEntries(app)).toMatchObject([{ action, details: { amountPesewas: 2000 } }]);
});

describe('the ledger audit', () => {
  async function auditAlteredWallet(app: TestApp) {
    const { api, params } = await createAdmin(app);
    await creditTestWallet(app, await createTestRider(app), 2000);
    await app.context.database.updateTable('wallets').set({ balancePesewas: 2500 }).execute();
    app.context.logger.level = 'silent';
    await api.request(startLedgerAuditEndpoint, { params });
    await runDueJobs(app);
    return (await api.request(getLedgerAuditEndpoint, { params })).audit;
  }

  test('runs each night', async ({ app }) => {
    await advanceClock(app, 19 * HOUR_MS);

    const { api, params } = await createAdmin(app);
    expect(await api.request(getLedgerAuditEndpoint, { params })).toMatchObject({
      audit: { checkedAt: '2027-01-12T04:41:00.000Z', violationCount: 0 },
    });
  });

  test('names a violation', async ({ app }) => {
    expect((await auditAlteredWallet(app)).violations).toEqual([expect.stringContaining('has balance 2500')]);
  });

  test('only counts violations for an admin who lacks a campus', async ({ app }) => {
    await importTestCampus(app, { slug: 'north' });

    expect(await auditAlteredWallet(app)).toMatchObject({ violationCount: 1, violations: [] });
  });
});
